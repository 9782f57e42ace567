import {GestureDetector, useLongPressGesture} from 'react-native-gesture-handler';
import {Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';

/** A slot that a long press clears. TalkBack offers the same as an action, and the picker as a button. */
export function SlotButton({slot, ...touchableProps}) {
    const {t} = useLocalization();
    const {clearSlot} = useActions();
    const handleClear = () => clearSlot(slot);
    const longPressGesture = useLongPressGesture({disableReanimated: true, onActivate: handleClear});

    return (
        <GestureDetector gesture={longPressGesture}>
            <Touchable
                // Without its own handler, Pressable reports a press after a long press. A second clear is a no-op.
                onLongPress={handleClear}
                accessibilityActions={[{name: 'clear', label: t('slot.clear')}]}
                onAccessibilityAction={handleClear}
                {...touchableProps}
            />
        </GestureDetector>
    );
}
