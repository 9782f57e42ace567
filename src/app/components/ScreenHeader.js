import {StyleSheet, View} from 'react-native';
import {useLocalization} from 'app/i18n';
import {layout, sizes, spacing} from 'app/theme';
import {AboutButton} from './AboutButton';
import {IconButton} from './IconButton';
import {Text} from './Text';

export function ScreenHeader({title, onBack, onOpenAbout, children}) {
    const {t} = useLocalization();

    return (
        <View style={[layout.tightRow, styles.header]}>
            {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} style={styles.back} />}
            <Text role="heading" variant="title" maxFontScale={1} style={layout.fill}>
                {title}
            </Text>
            {children}
            {onOpenAbout && <AboutButton onPress={onOpenAbout} style={styles.about} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {minHeight: sizes.bar, paddingLeft: spacing.lg, paddingRight: spacing.md},
    back: {marginLeft: -spacing.md},
    about: {marginLeft: -spacing.xs, marginRight: -spacing.sm},
});
