import {View} from 'react-native';
import {Text} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {getRelationAppearance, MatchupPoints} from 'app/components/match';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, layout, spacing} from 'app/theme';
import {FittedText} from '../../FittedText';
import {usePanelLayout} from '../../usePanelLayout';

const SIZES = {
    regular: {iconSize: gameIconSizes.small, nameVariants: ['label', 'micro'], pointsVariant: 'figure'},
    small: {iconSize: gameIconSizes.compact, nameVariants: ['label', 'micro'], pointsVariant: 'figure'},
};
const OPPONENT_SIZES = {
    regular: {iconSize: gameIconSizes.row, nameVariants: ['name', 'label', 'micro'], pointsVariant: 'title'},
    small: {iconSize: gameIconSizes.small, nameVariants: ['name', 'label', 'micro'], pointsVariant: 'heading'},
};

/** An enemy with its relation to the player's hero and their points, in `width` dp. */
export function MatchupSummary({matchup, width, isOpponent = false}) {
    const {t, getHeroName, formatPoints} = useLocalization();
    const {isSmall} = usePanelLayout();
    const measureText = useTextMeasure();
    const {heroId, relation, points} = matchup;
    const {textKey, color} = getRelationAppearance(relation);
    const {regular, small} = isOpponent ? OPPONENT_SIZES : SIZES;
    const {iconSize, nameVariants, pointsVariant} = isSmall ? small : regular;
    const pointsWidth = points === null ? 0 : spacing.xs + measureText(formatPoints(points), pointsVariant);

    return (
        <View style={layout.tightRow}>
            <HeroIcon heroId={heroId} size={iconSize} />
            <View style={layout.fill}>
                <Text variant="caption" color={color}>
                    {t(`match.relations.${textKey}`)}
                </Text>
                <FittedText
                    texts={[getHeroName(heroId)]}
                    variants={nameVariants}
                    width={width - iconSize - spacing.xs - pointsWidth}
                />
            </View>
            <MatchupPoints points={points} variant={pointsVariant} />
        </View>
    );
}
