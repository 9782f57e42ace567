import {StyleSheet, View} from 'react-native';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {Icon} from './Icon';

const GLYPH_SHARE = 0.7;

/** A disc on its parent's top right corner: filled with the `color` token, or dark with an outline of that colour. */
export function CornerMark({icon, color = 'accent', isOutlined = false, size = iconSizes.md, style}) {
    const discColors = isOutlined
        ? {borderColor: colors[color], backgroundColor: colors.background}
        : {borderColor: colors.background, backgroundColor: colors[color]};

    return (
        <View style={[layout.center, styles.disc, discColors, {width: size, height: size}, style]}>
            <Icon name={icon} size={Math.round(size * GLYPH_SHARE)} color={isOutlined ? color : 'background'} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {position: 'absolute', top: -spacing.xs, right: -spacing.xs, borderWidth: 1, borderRadius: radius.pill},
});
