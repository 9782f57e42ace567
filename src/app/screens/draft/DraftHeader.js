import {StyleSheet, View} from 'react-native';
import {AboutButton, ResetButton, UndoButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, sizes, spacing} from 'app/theme';
import {Brand} from './Brand';
import {RankChip} from './RankChip';

export function DraftHeader({onReset, onOpenAbout}) {
    const {t} = useLocalization();

    return (
        <View style={[layout.spreadRow, styles.header]}>
            <Brand />
            <RankChip />
            <UndoButton caption={t('common.undo')} />
            <ResetButton caption={t('common.reset')} onPress={onReset} />
            <AboutButton onPress={onOpenAbout} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {minHeight: sizes.bar, paddingLeft: spacing.md, paddingRight: spacing.xxs},
});
