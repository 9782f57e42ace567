import {ScrollView, StyleSheet, View} from 'react-native';
import {GameIcon, IconLabel, OptionRow, SectionHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog, useUsablePreparations} from 'app/store';
import {gameIconSizes, LANE_ICONS, spacing} from 'app/theme';
import {composeBuild} from 'core/build';
import {LANES} from 'core/content';
import {findPreparation} from 'core/preparation';

/** The options of the lane, emblem or spell step, with the suggested ones first. */
export function StepOptions({step, choices, onSelect}) {
    const {t, getName, getPackText} = useLocalization();
    const catalog = useCatalog();
    const preparations = useUsablePreparations();
    const hero = catalog.heroesById.get(choices.heroId);
    const baseBuild = composeBuild({catalog, heroId: hero.id, lane: choices.lane});

    function describeLane(lane) {
        const saved = findPreparation(preparations, {heroId: hero.id, lane});
        if (saved) {
            return t('preparation.lanePrepared', {
                emblem: getName('emblem', saved.emblemId),
                spell: getName('spell', saved.spellId),
            });
        }

        return hero.lanes.includes(lane)
            ? t('preparation.laneWithBuild')
            : t('preparation.laneWithFallback', {lane: t(`lanes.${hero.lanes[0]}`)});
    }

    function createLaneOption(lane) {
        return {
            value: lane,
            isSuggested: hero.lanes.includes(lane),
            icon: LANE_ICONS[lane],
            title: t(`lanes.${lane}`),
            description: describeLane(lane),
        };
    }

    function createLoadoutOption(kind, {id, names, summary}) {
        return {
            value: id,
            isSuggested: id === baseBuild[step],
            leading: <GameIcon kind={kind} iconKey={id} size={gameIconSizes.card} />,
            title: getPackText(names),
            description: getPackText(summary),
        };
    }

    const listOptionsByStep = {
        lane: () => LANES.map(createLaneOption),
        emblemId: () => catalog.pack.emblems.map((emblem) => createLoadoutOption('emblem', emblem)),
        spellId: () => catalog.pack.spells.map((spell) => createLoadoutOption('spell', spell)),
    };
    const options = listOptionsByStep[step]().sort(
        (first, second) => Number(second.isSuggested) - Number(first.isSuggested),
    );

    return (
        <ScrollView>
            <SectionHeader title={t(`preparation.choose.${step}`)} />
            <View role="radiogroup" style={styles.options}>
                {options.map(({value, isSuggested, ...rowProps}) => (
                    <OptionRow
                        key={value}
                        {...rowProps}
                        titleNote={
                            isSuggested && (
                                <IconLabel icon="thumb-up" color="positive" label={t('preparation.suggested')} />
                            )
                        }
                        isSelected={value === choices[step]}
                        onPress={() => onSelect(value)}
                    />
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    options: {gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});
