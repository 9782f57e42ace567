import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {useTeamCheck} from 'app/hooks/useTeamCheck';
import {TeamCheckChip} from './TeamCheckChip';
import {TeamCheckSheet} from './TeamCheckSheet';

export function TeamSummary() {
    const teamCheck = useTeamCheck();
    const [availableWidth, onLayout] = useLayoutWidth();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <View onLayout={onLayout} style={styles.summary}>
            {teamCheck && (
                <TeamCheckChip teamCheck={teamCheck} maxWidth={availableWidth} onPress={() => setIsSheetOpen(true)} />
            )}
            {teamCheck && isSheetOpen && <TeamCheckSheet teamCheck={teamCheck} onClose={() => setIsSheetOpen(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {flex: 1, alignItems: 'flex-end'},
});
