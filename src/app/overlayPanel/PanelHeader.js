import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, sizes} from 'app/theme';

export function PanelHeader({title, onBack, children}) {
    const {t} = useLocalization();

    return (
        <View style={[layout.spreadRow, styles.header]}>
            <IconButton icon="arrow-left" label={t('common.back')} size={sizes.panelTouchTarget} onPress={onBack} />
            {title && (
                <Text role="heading" variant="heading" numberOfLines={2} style={layout.fill}>
                    {title}
                </Text>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {backgroundColor: colors.surface},
});
