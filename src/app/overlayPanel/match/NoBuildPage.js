import {StyleSheet, View} from 'react-native';
import {Button, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useMySlot} from 'app/store';
import {layout, spacing} from 'app/theme';

export function NoBuildPage({router}) {
    const {t} = useLocalization();
    const mySlot = useMySlot();

    return (
        <View style={[layout.fill, layout.center, styles.page]}>
            <Text color="secondary" style={layout.centerText}>
                {t('build.chooseHero')}
            </Text>
            <Button label={t('picker.title')} onPress={() => router.showPicker(mySlot)} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: {gap: spacing.md, padding: spacing.sm},
});
