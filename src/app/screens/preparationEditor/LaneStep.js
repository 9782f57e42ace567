import {OptionRow} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useUsablePreparations} from 'app/store';
import {LANE_ICONS} from 'app/theme';
import {LANES} from 'core/content';
import {findPreparation} from 'core/preparation';
import {OptionList} from './OptionList';
import {SuggestedLabel} from './SuggestedLabel';

export function LaneStep({hero, selectedLane, onSelectLane}) {
    const {t, getName} = useLocalization();
    const preparations = useUsablePreparations();
    const otherLanes = LANES.filter((lane) => !hero.lanes.includes(lane));

    function describeLane(lane) {
        const preparation = findPreparation(preparations, {heroId: hero.id, lane});
        if (preparation) {
            return t('preparation.lanePrepared', {
                emblem: getName('emblem', preparation.emblemId),
                spell: getName('spell', preparation.spellId),
            });
        }

        return hero.lanes.includes(lane)
            ? t('preparation.laneWithBuild')
            : t('preparation.laneWithFallback', {lane: t(`lanes.${hero.lanes[0]}`)});
    }

    return (
        <OptionList title={t('preparation.choose.lane')}>
            {[...hero.lanes, ...otherLanes].map((lane) => (
                <OptionRow
                    key={lane}
                    icon={LANE_ICONS[lane]}
                    title={t(`lanes.${lane}`)}
                    titleNote={hero.lanes.includes(lane) && <SuggestedLabel />}
                    description={describeLane(lane)}
                    isSelected={lane === selectedLane}
                    onPress={() => onSelectLane(lane)}
                />
            ))}
        </OptionList>
    );
}
