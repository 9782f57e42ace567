import {StyleSheet, View} from 'react-native';
import {addAlpha, colors, layout, radius} from 'app/theme';
import {Text} from './Text';

const LETTER_COLORS = {S: 'onAccent', A: 'accent', B: 'text', C: 'secondary', D: 'muted'};
const LARGE_SIZE = 24;

export function TierBadge({tier, size = 18}) {
    return (
        <View style={[layout.center, styles.badge, styles[tier], {width: size, height: size}]}>
            <Text variant={size >= LARGE_SIZE ? 'heading' : 'tier'} color={LETTER_COLORS[tier]} maxFontScale={1}>
                {tier}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {borderRadius: radius.chip},
    S: {backgroundColor: colors.accent},
    A: {borderWidth: 1, borderColor: colors.accent},
    B: {backgroundColor: addAlpha(colors.outline, 0.55)},
    C: {borderWidth: 1, borderColor: colors.outline},
    D: {borderWidth: 1, borderColor: colors.divider},
});
