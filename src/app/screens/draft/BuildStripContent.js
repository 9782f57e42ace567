import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon} from 'app/components';
import {BuildItemIcon} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, spacing} from 'app/theme';

export function BuildStripContent({build}) {
    const {getName, getHeroName} = useLocalization();

    return (
        <>
            <View style={styles.names}>
                <FittedName name={getHeroName(build.heroId)} variant="label" />
                <FittedName name={getName('spell', build.spellId)} color={build.isPrepared ? 'accent' : 'secondary'} />
            </View>
            <View style={[layout.row, styles.icons]}>
                <GameIcon kind="emblem" iconKey={build.emblemId} size={gameIconSizes.strip} />
                <GameIcon kind="spell" iconKey={build.spellId} size={gameIconSizes.strip} />
                <View style={styles.divider} />
                {build.items.map((item, index) => (
                    <BuildItemIcon key={index} item={item} />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    names: {flexGrow: 1, width: 58},
    icons: {flexShrink: 1, gap: spacing.xxs},
    divider: {width: 1, height: 20, marginHorizontal: spacing.xxs, backgroundColor: colors.outline},
});
