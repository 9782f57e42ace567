import {FlatList, StyleSheet, View} from 'react-native';
import {Button, Glow, IconLabel, ScreenHeader, SectionHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {PreparationRow, Screen} from 'app/screenComponents';
import {useUsablePreparations} from 'app/store';
import {colors, iconSizes, layout, spacing} from 'app/theme';
import {getPreparationKey} from 'core/preparation';
import {MyHeroesCard} from './MyHeroesCard';
import {NoPreparations} from './NoPreparations';

export function PreparationScreen({onAdd, onEdit, onOpenHeroPool, onOpenAbout}) {
    const {t} = useLocalization();
    const preparations = useUsablePreparations();
    const hasPreparations = preparations.length > 0;

    const listHeader = (
        <>
            <MyHeroesCard onPress={onOpenHeroPool} />
            {hasPreparations && (
                <SectionHeader
                    title={t('preparation.listTitle')}
                    note={t('preparation.listNote')}
                    style={styles.sectionHeader}
                />
            )}
        </>
    );

    return (
        <Screen>
            <Glow style={hasPreparations ? styles.cornerGlow : styles.centerGlow} />
            <ScreenHeader title={t('tabs.Preparation')} onOpenAbout={onOpenAbout} />
            <FlatList
                data={preparations}
                keyExtractor={getPreparationKey}
                renderItem={({item}) => <PreparationRow preparation={item} onEdit={onEdit} />}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={<NoPreparations onAdd={onAdd} />}
                contentContainerStyle={styles.content}
            />
            {hasPreparations && (
                <View style={[layout.row, styles.footer]}>
                    <IconLabel
                        icon="gesture-swipe-left"
                        iconSize={iconSizes.md}
                        color="muted"
                        label={t('preparation.gestureHint')}
                        style={layout.fill}
                    />
                    <Button label={t('preparation.add')} icon="plus" onPress={onAdd} style={styles.addButton} />
                </View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    cornerGlow: {left: -240, top: -130, width: 500, height: 280, opacity: 0.3},
    centerGlow: {alignSelf: 'center', top: '22%', width: 440, height: 340, opacity: 0.36},
    content: {flexGrow: 1},
    sectionHeader: {paddingTop: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.divider},
    footer: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    addButton: {minWidth: 112},
});
