import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Icon, IconButton} from 'app/components';
import {useFontScale} from 'app/hooks/useFontScale';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, layout, radius, scaleTypography, sizes, spacing} from 'app/theme';

const MAX_QUERY_LENGTH = 30;

export function SearchField({query, onChangeQuery, onSubmit, style}) {
    const {t} = useLocalization();
    const heroCount = useCatalog().heroes.length;
    const fontScale = useFontScale();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View style={[layout.row, styles.field, isFocused && styles.focused, style]}>
            <Icon name="magnify" />
            <TextInput
                aria-label={t('picker.searchLabel')}
                value={query}
                onChangeText={onChangeQuery}
                onSubmitEditing={onSubmit}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                placeholder={t('picker.searchPlaceholder', {heroCount})}
                placeholderTextColor={colors.muted}
                cursorColor={colors.accent}
                maxLength={MAX_QUERY_LENGTH}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                allowFontScaling={false}
                style={[scaleTypography('body', fontScale), styles.input]}
            />
            {query !== '' && (
                <IconButton
                    icon="close-circle"
                    color="muted"
                    label={t('picker.clearSearch')}
                    onPress={() => onChangeQuery('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        height: sizes.touchTarget,
        paddingLeft: spacing.md,
        borderWidth: 1,
        borderColor: colors.raised,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    focused: {borderColor: colors.accent},
    input: {
        flex: 1,
        height: '100%',
        padding: 0,
        color: colors.text,
    },
});
