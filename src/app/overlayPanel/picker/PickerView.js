import {UndoButton} from 'app/components';
import {useAppState} from 'app/store';
import {layout, sizes} from 'app/theme';
import {canUndoEntry} from 'core/entry';
import {PanelHeader} from '../PanelHeader';
import {usePanelLayout} from '../usePanelLayout';
import {FirstPickButton} from './FirstPickButton';
import {FirstPickQuestion} from './FirstPickQuestion';
import {GroupSwitch} from './GroupSwitch';
import {Keypad} from './Keypad';
import {PickerCaption} from './PickerCaption';
import {PickerTiles} from './PickerTiles';
import {useHeroEntry} from './useHeroEntry';

/** Enters heroes one after another, starting at `slot`: the likeliest in one tap, any other in two. */
export function PickerView({router, slot: initialSlot}) {
    const {isLandscape} = usePanelLayout();
    const entry = useHeroEntry(initialSlot, router.showDraft);
    const canUndo = useAppState((state) => canUndoEntry(state.draftHistory));
    const groupSwitch = (
        <GroupSwitch
            selectedGroup={entry.slot.slotGroup}
            onSelectGroup={entry.selectGroup}
            style={isLandscape && layout.fill}
        />
    );

    return (
        <>
            <PanelHeader onBack={router.showDraft}>
                {isLandscape && groupSwitch}
                <FirstPickButton onAsk={entry.askFirstPick} onState={entry.stateFirstPick} />
                <UndoButton size={sizes.panelTouchTarget} disabled={!canUndo} onPress={entry.undoEntry} />
            </PanelHeader>
            {!isLandscape && groupSwitch}
            {entry.asksFirstPick ? (
                <FirstPickQuestion onAnswer={entry.stateFirstPick} />
            ) : (
                <>
                    <PickerCaption slot={entry.slot} selectedKey={entry.selectedKey} lastChange={entry.lastChange} />
                    <PickerTiles slot={entry.slot} selectedKey={entry.selectedKey} onSelectHero={entry.enterHero} />
                    <Keypad selectedKey={entry.selectedKey} onSelectKey={entry.selectKey} />
                </>
            )}
        </>
    );
}
