import {StyleSheet, View} from 'react-native';
import {Chip, ScreenHeader} from 'app/components';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {useLocalization} from 'app/i18n';
import {spacing} from 'app/theme';

/** The width of the header without its two chip labels: Back, the title, the chips' icons and all spacing. */
const FIXED_WIDTH = 224;

export function BuildHeader({isPrepared, onBack, onPrepare, onChangeHero}) {
    const {t} = useLocalization();
    const measureText = useTextMeasure();
    const [width, onLayout] = useLayoutWidth();
    const prepareLabel = t(isPrepared ? 'build.edit' : 'build.prepare');
    const changeHeroLabel = t('slot.changeHero');
    const fitsBothLabels = FIXED_WIDTH + measureText(prepareLabel + changeHeroLabel, 'label') <= width;

    return (
        <View onLayout={onLayout}>
            <ScreenHeader title={t('build.title')} onBack={onBack}>
                <Chip
                    icon={isPrepared ? 'bookmark' : 'bookmark-plus-outline'}
                    label={fitsBothLabels ? prepareLabel : undefined}
                    aria-label={t(isPrepared ? 'build.editPreparation' : 'build.prepare')}
                    isActive={isPrepared}
                    onPress={onPrepare}
                    style={styles.prepare}
                />
                <Chip icon="swap-horizontal" label={changeHeroLabel} onPress={onChangeHero} />
            </ScreenHeader>
        </View>
    );
}

const styles = StyleSheet.create({
    prepare: {marginRight: spacing.xs},
});
