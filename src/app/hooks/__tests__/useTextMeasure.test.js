import {PixelRatio} from 'react-native';
import {renderHook} from '@testing-library/react-native';
import {useTextMeasure} from '../useTextMeasure';

it.each([
    [2, 114],
    [2.625, 117],
])('at a density of %f, measures a label as %i dp', (density, expectedWidth) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);

    const measureText = renderHook(() => useTextMeasure()).result.current;

    expect(measureText('Counter · Fanny, Layla', 'label')).toBe(expectedWidth);
});
