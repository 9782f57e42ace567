import {StyleSheet, View} from 'react-native';
import {Button, IconLabel, Text} from 'app/components';
import {getRelationAppearance, MatchupPoints} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {Sheet} from '../Sheet';

/** The texts under `match.points` explain these figures. */
const EXAMPLE_MATCHUPS = [
    {relation: 'counters', points: 3},
    {relation: 'weakTo', points: -3},
    {relation: null, points: null},
];

/** The app's only explanation of matchup points. */
export function PointsSheet({onClose}) {
    const {t} = useLocalization();

    return (
        <Sheet title={t('match.points.title')} description={t('match.points.source')} onClose={onClose}>
            {EXAMPLE_MATCHUPS.map(({relation, points}) => {
                const {textKey, icon, color} = getRelationAppearance(relation);

                return (
                    <View key={textKey} accessible style={styles.example}>
                        <View style={layout.row}>
                            <IconLabel
                                icon={icon}
                                iconSize={iconSizes.md}
                                variant="name"
                                color={color}
                                label={t(`match.relations.${textKey}`)}
                            />
                            <MatchupPoints points={points} />
                        </View>
                        <Text>{t(`match.points.${textKey}`)}</Text>
                    </View>
                );
            })}
            <Button variant="secondary" label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    example: {gap: spacing.xxs, padding: spacing.md, borderRadius: radius.button, backgroundColor: colors.background},
});
