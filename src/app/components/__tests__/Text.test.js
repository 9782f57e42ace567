import {render, screen} from '@testing-library/react-native';
import {FontScaleContext} from 'app/hooks/useFontScale';
import {Text} from '../Text';

function renderOverline(fontScale, textProps) {
    render(
        <FontScaleContext value={fontScale}>
            <Text testID="text" variant="overline" {...textProps} />
        </FontScaleContext>,
    );

    return screen.getByTestId('text');
}

it('scales every metric by the font scale', () => {
    expect(renderOverline(1.25)).toHaveStyle({fontSize: 15, lineHeight: 20, letterSpacing: 1.25});
});

it('limits the font scale to 1.3', () => {
    expect(renderOverline(2)).toHaveStyle({lineHeight: 20.8, letterSpacing: 1.3});
});

it('limits every metric by maxFontScale', () => {
    expect(renderOverline(2, {maxFontScale: 1})).toHaveStyle({fontSize: 12, lineHeight: 16, letterSpacing: 1});
});

it('keeps Android from scaling the text a second time', () => {
    expect(renderOverline(2)).toHaveProp('allowFontScaling', false);
});
