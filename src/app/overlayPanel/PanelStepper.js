import {View} from 'react-native';
import {IconButton, Text} from 'app/components';
import {layout, sizes} from 'app/theme';

/** The position of `index` among `count` entries, between buttons that select its neighbours. */
export function PanelStepper({index, count, previousLabel, nextLabel, onSelectIndex}) {
    return (
        <View style={layout.spreadRow}>
            <IconButton
                icon="chevron-left"
                label={previousLabel}
                size={sizes.panelTouchTarget}
                disabled={index === 0}
                onPress={() => onSelectIndex(index - 1)}
            />
            <Text variant="caption" color="secondary">
                {index + 1}/{count}
            </Text>
            <IconButton
                icon="chevron-right"
                label={nextLabel}
                size={sizes.panelTouchTarget}
                disabled={index === count - 1}
                onPress={() => onSelectIndex(index + 1)}
            />
        </View>
    );
}
