import {useState} from 'react';
import {RetainedView} from 'app/components';
import {useAppState} from 'app/store';
import {arePicksComplete} from 'core/draft';
import {BansView} from './bans/BansView';
import {LandscapeDraftView} from './draftView/LandscapeDraftView';
import {PortraitDraftView} from './draftView/PortraitDraftView';
import {MatchView} from './match/MatchView';
import {PickerView} from './picker/PickerView';
import {ResetView} from './ResetView';
import {SlotEditorView} from './slotEditor/SlotEditorView';
import {usePanelLayout} from './usePanelLayout';

const VIEWS_BY_NAME = {
    picker: PickerView,
    slotEditor: SlotEditorView,
    bans: BansView,
    match: MatchView,
    reset: ResetView,
};

/** Holds the route, which starts on the match view once the picks are complete, and goes there on the tenth pick. */
function useRoute() {
    const isComplete = useAppState((state) => arePicksComplete(state.draft));
    const [wasComplete, setWasComplete] = useState(isComplete);
    const [route, setRoute] = useState(null);

    if (isComplete !== wasComplete) {
        setWasComplete(isComplete);
        setRoute(isComplete ? null : route);
    }

    return [route ?? {name: isComplete ? 'match' : 'draft'}, setRoute];
}

/** Shows one view at a time. Each view receives the `router`, and the `slot` that it was opened for. */
export function PanelRouter() {
    const DraftView = usePanelLayout().isLandscape ? LandscapeDraftView : PortraitDraftView;
    const [route, setRoute] = useRoute();
    const router = {
        showDraft: () => setRoute({name: 'draft'}),
        showPicker: (slot) => setRoute({name: 'picker', slot}),
        showSlotEditor: (slot) => setRoute({name: 'slotEditor', slot}),
        showBans: () => setRoute({name: 'bans'}),
        showMatch: () => setRoute({name: 'match'}),
        showReset: () => setRoute((previousRoute) => ({name: 'reset', previousRoute})),
        cancelReset: () => setRoute((resetRoute) => resetRoute.previousRoute),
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
