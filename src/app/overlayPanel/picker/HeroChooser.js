import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useAppState} from 'app/store';
import {layout} from 'app/theme';
import {isMySlot} from 'core/draft';
import {Keypad} from './Keypad';
import {KeyTiles} from './KeyTiles';
import {LikelyTiles} from './LikelyTiles';
import {PickerCaption} from './PickerCaption';

/** Chooses a hero without a keyboard: the likeliest in one tap, and any other through its initial in two. */
export function HeroChooser({slot, lastChange, onSelectHero}) {
    const [selectedKey, setSelectedKey] = useState(null);
    const myHeroes = useMyHeroes();
    const isMine = useAppState(({draft}) => isMySlot(draft, slot));
    const starredHeroes = isMine ? myHeroes : undefined;

    function selectHero(heroId) {
        setSelectedKey(null);
        onSelectHero(heroId);
    }

    return (
        <>
            <PickerCaption slot={slot} selectedKey={selectedKey} lastChange={lastChange} />
            <View style={layout.fill}>
                <View style={selectedKey ? styles.hidden : layout.fill}>
                    <LikelyTiles slot={slot} myHeroes={starredHeroes} onSelectHero={selectHero} />
                </View>
                {selectedKey && (
                    <KeyTiles selectedKey={selectedKey} myHeroes={starredHeroes} onSelectHero={selectHero} />
                )}
            </View>
            <Keypad selectedKey={selectedKey} onSelectKey={setSelectedKey} />
        </>
    );
}

const styles = StyleSheet.create({
    hidden: {display: 'none'},
});
