import {getPanelLayout} from '../usePanelLayout';

it.each([
    [351, 320, {isLandscape: true, isSmall: false}],
    [320, 320, {isLandscape: true, isSmall: false}],
    [320, 280, {isLandscape: true, isSmall: true}],
    [260, 320, {isLandscape: true, isSmall: true}],
    [259, 744, {isLandscape: false, isSmall: true}],
])('classifies a window of %i by %i dp', (width, height, expectedLayout) => {
    expect(getPanelLayout({width, height})).toMatchObject(expectedLayout);
});
