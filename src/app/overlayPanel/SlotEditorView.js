import {ScrollView, View} from 'react-native';
import {IconButton, Text} from 'app/components';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {useActions, useDraft} from 'app/store';
import {layout, sizes} from 'app/theme';
import {TEAM_SIZE} from 'core/draft';
import {useIsLandscape} from './orientation';
import {PanelHeader} from './PanelHeader';
import {SlotAction} from './SlotAction';
import {SlotEditorSummary} from './SlotEditorSummary';

export function SlotEditorView({router, slot}) {
    const {t, getSlotName} = useLocalization();
    const {setLane, setMySlot, clearSlot} = useActions();
    const {laneManual} = useDraft();
    const {hero, isMine} = useSlot(slot);
    const isLandscape = useIsLandscape();
    const {slotIndex} = slot;
    const isAlly = slot.slotGroup === 'allies';

    function applyChange(changeDraft, options) {
        changeDraft({...slot, ...options});
        router.showDraft();
    }

    function renderStepButton(icon, label, targetIndex) {
        return (
            <IconButton
                icon={icon}
                label={label}
                size={sizes.panelTouchTarget}
                disabled={targetIndex < 0 || targetIndex >= TEAM_SIZE}
                onPress={() => router.showSlotEditor({...slot, slotIndex: targetIndex})}
            />
        );
    }

    const stepButtons = isAlly && (
        <View style={layout.spreadRow}>
            {renderStepButton('chevron-left', t('panel.previousSlot'), slotIndex - 1)}
            <Text variant="caption" color="secondary">
                {slotIndex + 1}/{TEAM_SIZE}
            </Text>
            {renderStepButton('chevron-right', t('panel.nextSlot'), slotIndex + 1)}
        </View>
    );

    return (
        <>
            <PanelHeader title={getSlotName(slot)} onBack={router.showDraft}>
                {isLandscape && stepButtons}
            </PanelHeader>
            <ScrollView>
                <SlotEditorSummary slot={slot} onSelectLane={(lane) => applyChange(setLane, {lane})} />
                <View style={layout.wrap}>
                    {isAlly && !isMine && (
                        <SlotAction icon="account" label={t('panel.makeMine')} onPress={() => applyChange(setMySlot)} />
                    )}
                    {isAlly && laneManual[slotIndex] && (
                        <SlotAction
                            icon="autorenew"
                            label={t('lane.automatic')}
                            onPress={() => applyChange(setLane, {lane: null})}
                        />
                    )}
                </View>
                <SlotAction
                    icon={hero ? 'swap-horizontal' : 'plus'}
                    label={t(hero ? 'slot.changeHero' : 'picker.title')}
                    onPress={() => router.showPicker(slot)}
                />
                {hero && <SlotAction icon="close" label={t('slot.clear')} onPress={() => applyChange(clearSlot)} />}
                {!isLandscape && stepButtons}
            </ScrollView>
        </>
    );
}
