import {StyleSheet, View} from 'react-native';
import {DetailRow, FittedName, GameIcon, Icon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {gameIconSizes, layout} from 'app/theme';

/** A gap of `useTeamCheck`. With a hero to offer, the row is a button that calls `onPickHero`. */
export function TeamGapRow({gap, hasDivider, onPickHero}) {
    const {t, getHeroName} = useLocalization();
    const hero = useCatalog().heroesById.get(gap.heroId);

    return (
        <DetailRow
            icon={gap.icon}
            iconColor={gap.color}
            title={gap.title}
            description={gap.description}
            hasDivider={hasDivider}
            onPress={hero && onPickHero}>
            {hero && (
                <View style={[layout.tightRow, styles.offer]}>
                    <GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.small} />
                    <View style={layout.fill}>
                        <FittedName name={getHeroName(hero.id)} variant="label" />
                        <Text variant="caption" color="secondary" maxFontScale={1}>
                            {t(`lanes.${gap.lane}`)}
                        </Text>
                    </View>
                    <Icon name="plus-circle-outline" />
                </View>
            )}
        </DetailRow>
    );
}

const styles = StyleSheet.create({
    offer: {width: 112},
});
