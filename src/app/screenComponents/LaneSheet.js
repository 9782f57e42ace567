import {OptionRow} from 'app/components';
import {LaneTiles} from 'app/components/draft';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {useActions, useDraft} from 'app/store';
import {Sheet} from './Sheet';

export function LaneSheet({slotIndex, onClose}) {
    const {t} = useLocalization();
    const {setLane} = useActions();
    const draft = useDraft();
    const {heroName, slotName} = useSlot({slotGroup: 'allies', slotIndex});

    function selectLane(lane) {
        setLane({slotIndex, lane});
        onClose();
    }

    return (
        <Sheet title={t('lane.ofSlot', {name: heroName ?? slotName})} onClose={onClose}>
            <LaneTiles
                selectedLane={draft.allyLanes[slotIndex]}
                selectedNote={t('lane.current')}
                onSelectLane={selectLane}
            />
            <OptionRow
                icon="autorenew"
                title={t('lane.automatic')}
                description={t('lane.automaticDescription')}
                isSelected={!draft.laneManual[slotIndex]}
                onPress={() => selectLane(null)}
            />
        </Sheet>
    );
}
