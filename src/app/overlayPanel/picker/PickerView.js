import {useState} from 'react';
import {View} from 'react-native';
import {RetainedView, UndoButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useDraftContext} from 'app/store';
import {layout, sizes} from 'app/theme';
import {indexSlotGroupsByHeroId} from 'core/draft';
import {LIKELY_TILE_COUNT, listHeroesForKey, rankLikelyHeroes} from 'core/search';
import {useIsLandscape} from '../orientation';
import {PanelHeader} from '../PanelHeader';
import {GroupSwitch} from './GroupSwitch';
import {Keypad} from './Keypad';
import {PickerCaption} from './PickerCaption';
import {PickerTiles} from './PickerTiles';
import {useHeroEntry} from './useHeroEntry';

/** The keyboard-free picker: the likeliest heroes in one tap, and any other through its initial in two. */
export function PickerView({router, slot: initialSlot}) {
    const {t} = useLocalization();
    const {catalog, draft, rankBand} = useDraftContext();
    const isLandscape = useIsLandscape();
    const {slot, lastFilledSlot, enterHero, undoEntry, selectGroup} = useHeroEntry(initialSlot, router.showDraft);
    const [selectedKey, setSelectedKey] = useState(null);
    const likelyHeroes = rankLikelyHeroes({catalog, draft, rankBand, ...slot}).slice(0, LIKELY_TILE_COUNT);
    const usedHeroes = indexSlotGroupsByHeroId(draft);
    const groupSwitch = (
        <GroupSwitch selectedGroup={slot.slotGroup} onSelectGroup={selectGroup} style={isLandscape && layout.fill} />
    );

    function selectHero(heroId) {
        setSelectedKey(null);
        enterHero(heroId);
    }

    return (
        <>
            <PanelHeader title={!isLandscape && t('panel.addHero')} onBack={router.showDraft}>
                {isLandscape && groupSwitch}
                <UndoButton size={sizes.panelTouchTarget} onPress={undoEntry} />
            </PanelHeader>
            {!isLandscape && groupSwitch}
            <PickerCaption slot={slot} selectedKey={selectedKey} lastFilledSlot={lastFilledSlot} />
            <View style={layout.fill}>
                <RetainedView isHidden={selectedKey !== null}>
                    <PickerTiles heroes={likelyHeroes} usedHeroes={usedHeroes} onSelectHero={selectHero} />
                </RetainedView>
                {selectedKey && (
                    <PickerTiles
                        heroes={listHeroesForKey({catalog, key: selectedKey})}
                        usedHeroes={usedHeroes}
                        onSelectHero={selectHero}
                    />
                )}
            </View>
            <Keypad selectedKey={selectedKey} onSelectKey={setSelectedKey} />
        </>
    );
}
