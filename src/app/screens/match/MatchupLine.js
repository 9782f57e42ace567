import {StyleSheet, View} from 'react-native';
import {IconLabel, Text} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {getRelationAppearance, MatchupPoints} from 'app/components/match';
import {useFontScale} from 'app/hooks/useFontScale';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, layout, spacing} from 'app/theme';

const RELATION_WIDTH = 92;

/** The enemies of one relation. Renders nothing when there are none. */
export function MatchupLine({relation, matchups}) {
    const {t, getHeroName} = useLocalization();
    const fontScale = useFontScale();
    if (matchups.length === 0) {
        return null;
    }
    const {textKey, icon, color} = getRelationAppearance(relation);

    return (
        <View accessible role="listitem" style={styles.line}>
            <IconLabel
                icon={icon}
                color={color}
                label={t(`match.relations.${textKey}`)}
                style={[styles.relation, {width: RELATION_WIDTH * fontScale}]}
            />
            {/* Yoga resolves a percentage minWidth against the grandparent, so the wrapping view needs a parent. */}
            <View style={layout.fill}>
                <View style={[layout.wrap, styles.enemies]}>
                    {matchups.map(({heroId, points}) => (
                        <View key={heroId} style={[layout.tightRow, styles.enemy]}>
                            <HeroIcon heroId={heroId} size={gameIconSizes.strip} />
                            <Text variant="label" color={relation === null ? 'secondary' : 'text'} style={styles.name}>
                                {getHeroName(heroId)}
                            </Text>
                            <MatchupPoints points={points} />
                        </View>
                    ))}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'flex-start'},
    relation: {minHeight: gameIconSizes.strip},
    enemies: {rowGap: spacing.xs},
    enemy: {minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm},
    name: {flexShrink: 1, marginHorizontal: spacing.xxs},
});
