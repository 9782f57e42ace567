import {GestureDetector, useLongPressGesture} from 'react-native-gesture-handler';
import {Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';

// A Pressable that has a long-press handler reports no press when the finger lifts after one.
function suppressPress() {}

/** A slot that a long press clears. TalkBack offers the same as an action, and the picker as a button. */
export function SlotButton({slot, ...touchableProps}) {
    const {t} = useLocalization();
    const {clearSlot} = useActions();
    const handleClear = () => clearSlot(slot);
    const longPressGesture = useLongPressGesture({disableReanimated: true, onActivate: handleClear});

    return (
        <GestureDetector gesture={longPressGesture} touchAction="pan-y">
            <Touchable
                onLongPress={suppressPress}
                accessibilityActions={[{name: 'clear', label: t('slot.clear')}]}
                onAccessibilityAction={handleClear}
                {...touchableProps}
            />
        </GestureDetector>
    );
}
