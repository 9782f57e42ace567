import {View} from 'react-native';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {useActions, useDraft} from 'app/store';
import {layout} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {SlotAction} from './SlotAction';

/** The actions that apply to `slot`: two per row in landscape. `onChange` follows each change to the draft. */
export function SlotActions({slot, onOpenPicker, onChange}) {
    const {t} = useLocalization();
    const {moveMarker, setLane, clearSlot} = useActions();
    const {laneManual} = useDraft();
    const {hero, isMine} = useSlot(slot);
    const {isLandscape} = usePanelLayout();
    const {slotGroup, slotIndex} = slot;
    const isAlly = slotGroup === 'allies';

    function applyChange(changeDraft, options) {
        changeDraft(options);
        onChange();
    }

    return (
        <View style={isLandscape && layout.wrap}>
            {isAlly && !isMine && (
                <SlotAction
                    icon="account"
                    label={t('slotEditor.makeMine')}
                    onPress={() => applyChange(moveMarker, {slotIndex})}
                />
            )}
            {isAlly && laneManual[slotIndex] && (
                <SlotAction
                    icon="autorenew"
                    label={t('lane.automatic')}
                    onPress={() => applyChange(setLane, {slotIndex, lane: null})}
                />
            )}
            <SlotAction
                icon={hero ? 'swap-horizontal' : 'plus'}
                label={t(hero ? 'slot.changeHero' : 'picker.title')}
                onPress={onOpenPicker}
            />
            {hero && <SlotAction icon="close" label={t('slot.clear')} onPress={() => applyChange(clearSlot, slot)} />}
        </View>
    );
}
