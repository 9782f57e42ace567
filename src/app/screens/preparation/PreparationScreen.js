import {FlatList, StyleSheet, View} from 'react-native';
import {Button, Glow, Icon, ScreenHeader, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Screen} from 'app/screenComponents';
import {useUsablePreparations} from 'app/store';
import {colors, iconSizes, layout, spacing} from 'app/theme';
import {getPreparationKey} from 'core/preparation';
import {NoPreparations} from './NoPreparations';
import {PreparationRow} from './PreparationRow';

export function PreparationScreen({onAdd, onEdit, onOpenAbout}) {
    const {t} = useLocalization();
    const preparations = useUsablePreparations();
    const isEmpty = preparations.length === 0;

    return (
        <Screen>
            <Glow style={isEmpty ? styles.centerGlow : styles.cornerGlow} />
            <ScreenHeader title={t('tabs.Preparation')} onOpenAbout={onOpenAbout} />
            {isEmpty ? (
                <NoPreparations onAdd={onAdd} />
            ) : (
                <>
                    <Text variant="detail" color="secondary" style={styles.description}>
                        {t('preparation.description')}
                    </Text>
                    <FlatList
                        data={preparations}
                        keyExtractor={getPreparationKey}
                        renderItem={({item}) => <PreparationRow preparation={item} onEdit={onEdit} />}
                        windowSize={3}
                        style={styles.list}
                    />
                    <View style={[layout.tightRow, styles.footer]}>
                        <Icon name="gesture-swipe-left" size={iconSizes.md} color="muted" />
                        <Text variant="caption" color="muted" style={layout.fill}>
                            {t('preparation.gestureHint')}
                        </Text>
                        <Button label={t('preparation.add')} icon="plus" onPress={onAdd} style={styles.addButton} />
                    </View>
                </>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    cornerGlow: {left: -240, top: -130, width: 500, height: 280, opacity: 0.3},
    centerGlow: {alignSelf: 'center', top: '14%', width: 440, height: 340, opacity: 0.36},
    description: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
    list: {borderTopWidth: 1, borderTopColor: colors.divider},
    footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    addButton: {minWidth: 112},
});
