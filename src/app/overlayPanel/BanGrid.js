import {View} from 'react-native';
import {useAppState} from 'app/store';
import {layout} from 'app/theme';
import {BanGridCell} from './BanGridCell';

export function BanGrid({columnCount, ...cellProps}) {
    const bans = useAppState((state) => state.draft.bans);

    return (
        <View style={layout.wrap}>
            {bans.map((_, slotIndex) => (
                <BanGridCell
                    key={slotIndex}
                    slot={{slotGroup: 'bans', slotIndex}}
                    width={`${Math.floor(100 / columnCount)}%`}
                    {...cellProps}
                />
            ))}
        </View>
    );
}
