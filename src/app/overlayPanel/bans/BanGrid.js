import {StyleSheet, View} from 'react-native';
import {useAppState} from 'app/store';
import {layout, spacing} from 'app/theme';
import {BanGridCell} from './BanGridCell';

export function BanGrid({onOpenPicker}) {
    const slotCount = useAppState((state) => state.draft.bans.length);

    return (
        <View style={[layout.wrap, styles.grid]}>
            {Array.from({length: slotCount}, (_, slotIndex) => (
                <BanGridCell key={slotIndex} slot={{slotGroup: 'bans', slotIndex}} onOpenPicker={onOpenPicker} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {paddingHorizontal: spacing.xs},
});
