import {View} from 'react-native';
import {Logo, Text} from 'app/components';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {useLocalization} from 'app/i18n';
import {iconSizes, layout, spacing} from 'app/theme';

/** The logo, with the app's name where the header is wide enough. */
export function Brand() {
    const {t} = useLocalization();
    const [availableWidth, onLayout] = useLayoutWidth();
    const measureText = useTextMeasure(1);
    const appName = t('common.appName');
    const doesNameFit = iconSizes.xl + spacing.xs + measureText(appName, 'title') <= availableWidth;

    return (
        <View accessible role="heading" aria-label={appName} onLayout={onLayout} style={[layout.tightRow, layout.fill]}>
            <Logo width={iconSizes.xl} />
            {doesNameFit && (
                <Text variant="title" maxFontScale={1}>
                    {appName}
                </Text>
            )}
        </View>
    );
}
