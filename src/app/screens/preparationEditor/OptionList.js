import {StyleSheet, View} from 'react-native';
import {SectionHeader} from 'app/components';
import {spacing} from 'app/theme';

/** A titled group of OptionRows. */
export function OptionList({title, children}) {
    return (
        <>
            <SectionHeader title={title} />
            <View role="radiogroup" style={styles.options}>
                {children}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    options: {gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});
