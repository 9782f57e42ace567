import {useState} from 'react';
import {RetainedView} from 'app/components';
import {BansView} from './BansView';
import {BuildView} from './BuildView';
import {LandscapeDraftView} from './draftView/LandscapeDraftView';
import {PortraitDraftView} from './draftView/PortraitDraftView';
import {useIsLandscape} from './orientation';
import {PickerView} from './picker/PickerView';
import {ResetView} from './ResetView';
import {SlotEditorView} from './SlotEditorView';

const VIEWS_BY_NAME = {
    picker: PickerView,
    slotEditor: SlotEditorView,
    bans: BansView,
    build: BuildView,
    reset: ResetView,
};

/** Shows one view at a time. Each view receives the `router`, and the `slot` that it was opened for. */
export function PanelRouter() {
    const DraftView = useIsLandscape() ? LandscapeDraftView : PortraitDraftView;
    const [route, setRoute] = useState({name: 'draft'});
    const router = {
        showDraft: () => setRoute({name: 'draft'}),
        showPicker: (slot) => setRoute({name: 'picker', slot}),
        showSlotEditor: (slot) => setRoute({name: 'slotEditor', slot}),
        showBans: () => setRoute({name: 'bans'}),
        showBuild: () => setRoute({name: 'build'}),
        showReset: () => setRoute({name: 'reset'}),
    };
    const CoveringView = VIEWS_BY_NAME[route.name];

    return (
        <>
            <RetainedView isHidden={route.name !== 'draft'}>
                <DraftView router={router} />
            </RetainedView>
            {CoveringView && <CoveringView router={router} slot={route.slot} />}
        </>
    );
}
