import {StyleSheet, View} from 'react-native';
import {Icon, IconLabel, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAppState, useMyBuild, useMySlot} from 'app/store';
import {colors, iconSizes, layout, radius, sizes, spacing} from 'app/theme';
import {isDraftEmpty} from 'core/draft';
import {BuildStripContent} from './BuildStripContent';
import {FirstRunHint} from './FirstRunHint';

export function BuildStrip({onOpenPicker, onOpenBuild}) {
    const {t, getHeroName} = useLocalization();
    const build = useMyBuild();
    const mySlot = useMySlot();
    const isHintVisible = useAppState(({settings, draft}) => !settings.isHintDismissed && isDraftEmpty(draft));

    return (
        <View style={styles.section}>
            <View style={styles.lowerHalf} />
            {isHintVisible ? (
                <FirstRunHint />
            ) : (
                <Touchable
                    aria-label={build ? t('build.ofHero', {hero: getHeroName(build.heroId)}) : t('build.chooseHero')}
                    onPress={build ? onOpenBuild : () => onOpenPicker(mySlot)}
                    style={[layout.spreadRow, styles.strip]}>
                    {build ? (
                        <BuildStripContent build={build} />
                    ) : (
                        <IconLabel
                            icon="account-plus-outline"
                            iconSize={iconSizes.xl}
                            iconColor="accent"
                            variant="label"
                            color="text"
                            label={t('build.chooseHero')}
                            style={layout.row}
                        />
                    )}
                    <Icon name="chevron-right" />
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {paddingHorizontal: spacing.md},
    lowerHalf: {position: 'absolute', top: '50%', bottom: 0, left: 0, right: 0, backgroundColor: colors.surface},
    strip: {
        minHeight: sizes.touchTarget,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xxs,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
});
