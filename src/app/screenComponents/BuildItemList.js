import {View} from 'react-native';
import {BuildItemCard} from 'app/components/build';
import {Entrance} from './Entrance';

export function BuildItemList({build, onOpenItem}) {
    return (
        <View role="list">
            {build.items.map((item, index) => (
                <View key={item.itemId} role="listitem">
                    <Entrance animation="fade">
                        <BuildItemCard item={item} position={index + 1} onPress={() => onOpenItem(item)} />
                    </Entrance>
                </View>
            ))}
        </View>
    );
}
