import {View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, layout} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';

/** `kind` is "emblem" or "spell". */
export function LoadoutTitle({kind, id}) {
    const {t, getName} = useLocalization();
    const {isLandscape, isSmall} = usePanelLayout();
    const name = getName(kind, id);

    return (
        <View accessible aria-label={`${t(`build.${kind}`)}: ${name}`} style={layout.tightRow}>
            <GameIcon
                kind={kind}
                iconKey={id}
                size={isLandscape && isSmall ? gameIconSizes.chip : gameIconSizes.strip}
            />
            <Text variant="label" style={layout.shrink}>
                {name}
            </Text>
        </View>
    );
}
