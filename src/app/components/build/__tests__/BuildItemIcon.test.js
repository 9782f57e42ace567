import {render, screen} from '@testing-library/react-native';
import {CornerMark} from 'app/components';
import {BuildItemIcon} from 'app/components/build';

/** The mark is decorative, so no role or text finds it. */
function renderMark(itemOverrides) {
    const item = {itemId: 'sea-halberd', counteredEnemyIds: ['estes'], replacedItemId: null, ...itemOverrides};
    render(<BuildItemIcon item={item} />);

    return screen.UNSAFE_queryByType(CornerMark);
}

it('gives a replacement the gold mark', () => {
    expect(renderMark({replacedItemId: 'haas-claws'}).props).toMatchObject({color: 'accent', isOutlined: false});
});

it('gives a base item that counters an enemy the outlined mark', () => {
    expect(renderMark({}).props).toMatchObject({color: 'secondary', isOutlined: true});
});

it('gives an item that counters no enemy no mark', () => {
    expect(renderMark({counteredEnemyIds: []})).toBeNull();
});
