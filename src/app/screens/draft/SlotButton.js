import {Pressable} from 'react-native-gesture-handler';
import {Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';

/** A slot that a long press clears. TalkBack offers the same as an action, and the picker as a button. */
export function SlotButton({slot, ...touchableProps}) {
    const {t} = useLocalization();
    const {clearSlot} = useActions();

    return (
        <Touchable
            as={Pressable}
            onLongPress={() => clearSlot(slot)}
            accessibilityActions={[{name: 'clear', label: t('slot.clear')}]}
            onAccessibilityAction={() => clearSlot(slot)}
            {...touchableProps}
        />
    );
}
