import {StyleSheet, View} from 'react-native';
import {Glow, IconLabel, MyHeroesFirstRow, ScreenHeader, Text} from 'app/components';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useLocalization} from 'app/i18n';
import {HeroSearch, Screen} from 'app/screenComponents';
import {useActions, useAppState} from 'app/store';
import {colors, iconSizes, layout, spacing} from 'app/theme';

export function HeroPoolScreen({onBack}) {
    const {t} = useLocalization();
    const {togglePoolHero} = useActions();
    const poolHeroIds = useAppState((state) => state.poolHeroIds);
    const myHeroes = useMyHeroes();

    function getCellProps(hero) {
        if (poolHeroIds.includes(hero.id)) {
            return {isSelected: true, mark: 'star'};
        }

        return {isSelected: false, mark: myHeroes.has(hero.id) ? 'bookmark' : undefined};
    }

    const legend = (
        <View style={[layout.spreadRow, layout.wrap, styles.legend]}>
            <Text variant="detail" color="secondary" style={layout.shrink}>
                {t('myHeroes.hint')}
            </Text>
            <IconLabel icon="bookmark" color="muted" label={t('picker.marks.bookmark')} />
        </View>
    );

    return (
        <Screen>
            <Glow style={styles.glow} />
            <ScreenHeader title={t('myHeroes.title')} onBack={onBack}>
                <IconLabel
                    icon="star"
                    iconSize={iconSizes.md}
                    variant="figure"
                    color="accent"
                    label={t('myHeroes.count', {count: myHeroes.size})}
                    style={styles.count}
                />
            </ScreenHeader>
            <HeroSearch header={legend} getCellProps={getCellProps} onSelectHero={togglePoolHero} />
            <MyHeroesFirstRow style={styles.footer} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    glow: {left: -240, top: -130, width: 500, height: 280, opacity: 0.3},
    count: {marginRight: spacing.xs},
    legend: {columnGap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    footer: {minHeight: 60, paddingHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider},
});
