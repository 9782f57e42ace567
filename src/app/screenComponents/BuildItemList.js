import {View} from 'react-native';
import {BuildItemCard} from 'app/components/build';
import {Entrance} from './Entrance';

export function BuildItemList({build}) {
    return (
        <View role="list">
            {build.items.map((item, itemIndex) => (
                <Entrance key={item.itemId} animation="fade">
                    <BuildItemCard build={build} itemIndex={itemIndex} />
                </Entrance>
            ))}
        </View>
    );
}
