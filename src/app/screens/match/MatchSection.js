import {StyleSheet, View} from 'react-native';
import {SectionHeader} from 'app/components';
import {spacing} from 'app/theme';

/** A section of the Match tab. `accessory` follows the title. */
export function MatchSection({title, accessory, headerStyle, children}) {
    return (
        <View>
            <SectionHeader title={title} style={[styles.header, headerStyle]}>
                {accessory}
            </SectionHeader>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {paddingHorizontal: 0, paddingTop: spacing.lg},
    content: {gap: spacing.xs},
});
