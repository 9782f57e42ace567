import {StyleSheet} from 'react-native';
import {SectionHeader, SegmentPicker} from 'app/components';
import {Loadout} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {BuildItemList} from 'app/screenComponents';
import {useCatalog, useUsablePreparations} from 'app/store';
import {LANE_ICONS, spacing} from 'app/theme';
import {composeBuild} from 'core/build';

export function LaneBuilds({hero, lane, onSelectLane, onOpenItem}) {
    const {t} = useLocalization();
    const catalog = useCatalog();
    const preparations = useUsablePreparations();
    const build = composeBuild({catalog, heroId: hero.id, lane, preparations});
    const segments = hero.lanes.map((value) => ({value, icon: LANE_ICONS[value], title: t(`lanes.${value}`)}));

    return (
        <>
            {segments.length > 1 ? (
                <>
                    <SectionHeader title={t('hero.builds')} />
                    <SegmentPicker
                        segments={segments}
                        selectedValue={lane}
                        onSelect={onSelectLane}
                        style={styles.lanePicker}
                    />
                </>
            ) : (
                <SectionHeader title={t('build.title')} note={t(`laneTitles.${lane}`)} />
            )}
            <Loadout build={build} style={styles.loadout} />
            <BuildItemList build={build} onOpenItem={onOpenItem} />
        </>
    );
}

const styles = StyleSheet.create({
    lanePicker: {marginBottom: spacing.sm},
    loadout: {marginBottom: spacing.xs},
});
