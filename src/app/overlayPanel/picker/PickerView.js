import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RetainedView, UndoButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, sizes, spacing} from 'app/theme';
import {useIsLandscape} from '../orientation';
import {PanelHeader} from '../PanelHeader';
import {GroupSwitch} from './GroupSwitch';
import {Keypad} from './Keypad';
import {KeyTiles} from './KeyTiles';
import {LikelyTiles} from './LikelyTiles';
import {PickerCaption} from './PickerCaption';
import {useHeroEntry} from './useHeroEntry';

/** The keyboard-free picker: the likeliest heroes in one tap, and any other through its initial in two. */
export function PickerView({router, slot: initialSlot}) {
    const {t} = useLocalization();
    const isLandscape = useIsLandscape();
    const {slot, lastFilledSlot, enterHero, undoEntry, selectGroup} = useHeroEntry(initialSlot, router.showDraft);
    const [selectedKey, setSelectedKey] = useState(null);
    const gridStyle = isLandscape && styles.landscapeGrid;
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
                    <LikelyTiles slot={slot} onSelectHero={selectHero} gridStyle={gridStyle} />
                </RetainedView>
                {selectedKey && <KeyTiles selectedKey={selectedKey} onSelectHero={selectHero} gridStyle={gridStyle} />}
            </View>
            <Keypad selectedKey={selectedKey} onSelectKey={setSelectedKey} />
        </>
    );
}

const styles = StyleSheet.create({
    landscapeGrid: {paddingHorizontal: spacing.xs},
});
