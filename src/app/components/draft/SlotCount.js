import {Text} from 'app/components';
import {useAppState} from 'app/store';
import {listHeroIds} from 'core/draft';

/** Shows how many slots of a group are filled, such as "3/5". */
export function SlotCount({slotGroup, variant = 'caption', color}) {
    const countText = useAppState(({draft}) => `${listHeroIds(draft, slotGroup).length}/${draft[slotGroup].length}`);

    return (
        <Text variant={variant} color={color}>
            {countText}
        </Text>
    );
}
