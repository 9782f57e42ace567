import {StyleSheet, View} from 'react-native';
import {IconLabel, Text} from 'app/components';
import {layout, spacing} from 'app/theme';
import {PanelSuggestionRow} from './PanelSuggestionRow';

const SUGGESTION_COUNT = 3;

/** `action` is the `{icon, color, label}` of picking or banning. */
export function SuggestionColumn({action, headerControl, suggestions, emptyMessage, ...rowProps}) {
    return (
        <View style={styles.column}>
            <View style={[layout.spreadRow, styles.header]}>
                <IconLabel {...action} variant="overline" />
                {headerControl}
            </View>
            {suggestions.slice(0, SUGGESTION_COUNT).map((suggestion, rankIndex) => (
                <PanelSuggestionRow key={rankIndex} suggestion={suggestion} action={action} {...rowProps} />
            ))}
            {suggestions.length === 0 && (
                <Text variant="caption" color="secondary">
                    {emptyMessage}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: {paddingLeft: spacing.sm},
    header: {height: 30},
});
