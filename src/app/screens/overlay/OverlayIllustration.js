import {Image, StyleSheet, View} from 'react-native';
import overlayImage from 'app/assets/overlay.webp';
import {Icon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, iconSizes, layout, radius, spacing} from 'app/theme';

export function OverlayIllustration({isLocked}) {
    const {t} = useLocalization();

    return (
        <View style={styles.frame}>
            <Image source={overlayImage} style={styles.image} />
            {isLocked ? (
                <View style={[layout.center, styles.lockedCover]}>
                    <View style={[layout.center, styles.lock]}>
                        <Icon name="lock" size={iconSizes.xl} color="text" />
                    </View>
                </View>
            ) : (
                <View style={styles.taglineArea}>
                    <Text variant="heading" maxFontScale={1} style={styles.tagline}>
                        {t('overlay.tagline')}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        aspectRatio: 2.12,
        overflow: 'hidden',
        borderWidth: 3,
        borderColor: addAlpha(colors.outline, 0.55),
        borderRadius: radius.sheet,
    },
    image: {position: 'absolute', width: '100%', height: '100%'},
    lockedCover: {flex: 1, backgroundColor: addAlpha(colors.background, 0.7)},
    lock: {width: 52, height: 52, borderRadius: radius.pill, backgroundColor: colors.raised},
    tagline: {maxWidth: 68},
    taglineArea: {
        flex: 1,
        justifyContent: 'flex-end',
        width: '27%',
        paddingLeft: spacing.sm,
        paddingBottom: spacing.sm,
        backgroundColor: addAlpha(colors.background, 0.7),
    },
});
