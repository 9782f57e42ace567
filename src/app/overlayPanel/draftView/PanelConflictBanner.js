import {ConflictBanner} from 'app/components/draft';
import {useDraft} from 'app/store';
import {findLaneConflicts} from 'core/draft';

export function PanelConflictBanner({router, style}) {
    const conflicts = findLaneConflicts(useDraft());
    const editLane = (slotIndex) => router.showSlotEditor({slotGroup: 'allies', slotIndex});

    return conflicts.length > 0 && <ConflictBanner conflicts={conflicts} onEditLane={editLane} style={style} />;
}
