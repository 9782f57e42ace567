import {StyleSheet} from 'react-native';
import {TeamSlotContent} from 'app/components/draft';
import {useSlot} from 'app/hooks/useSlot';
import {Entrance} from 'app/screenComponents';
import {layout} from 'app/theme';
import {SlotButton} from './SlotButton';

export function TeamSlot({slot, onOpenPicker, onOpenBuild}) {
    const {hero, isMine, slotName, accessibilityLabel} = useSlot(slot);

    return (
        <SlotButton
            slot={slot}
            aria-label={accessibilityLabel}
            onPress={isMine && hero ? onOpenBuild : () => onOpenPicker(slot)}
            style={styles.slot}>
            <Entrance key={hero?.id} animation={hero && 'scale'} style={layout.fill}>
                <TeamSlotContent hero={hero} slotGroup={slot.slotGroup} isMine={isMine} emptyLabel={slotName} />
            </Entrance>
        </SlotButton>
    );
}

const styles = StyleSheet.create({
    slot: {flex: 1, height: 80},
});
