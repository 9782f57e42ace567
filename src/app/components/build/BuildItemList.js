import {View} from 'react-native';
import {Entrance} from '../Entrance';
import {BuildItemCard} from './BuildItemCard';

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
