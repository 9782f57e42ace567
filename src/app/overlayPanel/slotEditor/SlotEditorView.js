import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {TEAM_SIZE} from 'core/draft';
import {PanelPage} from '../PanelPage';
import {PanelStepper} from '../PanelStepper';
import {FreeCounterList} from './FreeCounterList';
import {LaneSelector} from './LaneSelector';
import {SlotActions} from './SlotActions';
import {SlotBanner} from './SlotBanner';

/** Edits a team slot: an ally's with its lane, an enemy's with its counters. Each change returns to the draft. */
export function SlotEditorView({router, slot}) {
    const {t, getSlotName} = useLocalization();
    const {hero} = useSlot(slot);
    const isAlly = slot.slotGroup === 'allies';
    const stepper = isAlly && (
        <PanelStepper
            index={slot.slotIndex}
            count={TEAM_SIZE}
            previousLabel={t('slotEditor.previous')}
            nextLabel={t('slotEditor.next')}
            onSelectIndex={(slotIndex) => router.showSlotEditor({...slot, slotIndex})}
        />
    );

    return (
        <PanelPage title={getSlotName(slot)} stepper={stepper} onBack={router.showDraft}>
            <SlotBanner slot={slot} />
            {isAlly && <LaneSelector slotIndex={slot.slotIndex} onChange={router.showDraft} />}
            {!isAlly && hero && <FreeCounterList enemyId={hero.id} onChange={router.showDraft} />}
            <SlotActions slot={slot} onOpenPicker={() => router.showPicker(slot)} onChange={router.showDraft} />
        </PanelPage>
    );
}
