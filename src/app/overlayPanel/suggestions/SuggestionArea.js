import {StyleSheet, View} from 'react-native';
import {useAppState} from 'app/store';
import {spacing} from 'app/theme';
import {arePicksComplete} from 'core/draft';
import {usePanelLayout} from '../usePanelLayout';
import {PicksComplete} from './PicksComplete';
import {SuggestionLists} from './SuggestionLists';

/** The draft view's lower part. In landscape its height is that of a header and three rows. */
export function SuggestionArea({router, width}) {
    const {isLandscape, isSmall} = usePanelLayout();
    const contentWidth = isSmall ? width : width - spacing.xs;
    const isComplete = useAppState((state) => arePicksComplete(state.draft));
    // As a key, this makes each match start on the ban list, whichever list the player had swapped in.
    const resetCount = useAppState((state) => state.draftHistory.filter(({isReset}) => isReset).length);

    return (
        <View style={isLandscape && (isSmall ? styles.small : styles.regular)}>
            {isComplete ? (
                <PicksComplete router={router} width={contentWidth} />
            ) : (
                <SuggestionLists key={resetCount} router={router} width={contentWidth} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    regular: {height: 160, paddingLeft: spacing.xs},
    small: {height: 148},
});
