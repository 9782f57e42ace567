import {StyleSheet, View} from 'react-native';
import {DetailRow, FittedName, GameIcon, Icon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useCatalog} from 'app/store';
import {gameIconSizes, iconSizes, layout} from 'app/theme';

export function TeamGapRow({gap, openLanes, hasDivider, onHeroAdded}) {
    const {t, getHeroName, joinWords} = useLocalization();
    const {addPick} = useActions();
    const hero = useCatalog().heroesById.get(gap.heroId);
    const isLaneGap = gap.type === 'openLanes';
    const laneNames = openLanes.map((lane) => t(`lanes.${lane}`));

    function addHero() {
        addPick({heroId: hero.id});
        onHeroAdded();
    }

    return (
        <DetailRow
            icon={isLaneGap ? 'map-marker-outline' : 'alert-circle'}
            iconColor={isLaneGap ? 'secondary' : 'accent'}
            title={t(`teamCheck.gaps.${gap.type}.title`, {count: laneNames.length, lanes: joinWords(laneNames, 'and')})}
            description={t(`teamCheck.gaps.${gap.type}.description`)}
            hasDivider={hasDivider}
            onPress={hero && addHero}>
            {hero && (
                <View style={[layout.tightRow, styles.offer]}>
                    <GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.small} />
                    <View style={layout.fill}>
                        <FittedName name={getHeroName(hero.id)} variant="label" />
                    </View>
                    <Icon name="plus-circle-outline" size={iconSizes.lg} />
                </View>
            )}
        </DetailRow>
    );
}

const styles = StyleSheet.create({
    offer: {width: 112},
});
