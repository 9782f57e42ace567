import {StyleSheet, View} from 'react-native';
import {Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {layout} from 'app/theme';
import {HeroTile} from '../HeroTile';
import {ActionMark} from './ActionMark';

export function SideTile({kind, heroId, isMyHero, onSelectHero, style}) {
    const {t, getHeroName} = useLocalization();
    const hero = useCatalog().heroesById.get(heroId);

    return (
        <Touchable
            aria-label={`${t(`suggestions.${kind}`)} ${getHeroName(heroId)}`}
            onPress={() => onSelectHero(heroId)}
            style={style}>
            <View style={layout.fill}>
                <HeroTile hero={hero} isMyHero={isMyHero} />
                {kind === 'ban' && <ActionMark kind={kind} style={styles.mark} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    mark: {top: 1, right: 1},
});
