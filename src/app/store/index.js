export {createAppStore} from './createAppStore';
export {
    useAccessStatus,
    useBanSuggestions,
    useMyBuild,
    usePickSuggestions,
    useUsablePreparations,
} from './derivedHooks';
export {PausableStoreProvider} from './PausableStoreProvider';
export {
    StoreContext,
    useActions,
    useAppState,
    useCatalog,
    useDraft,
    useDraftContext,
    useMySlot,
    useRankBand,
} from './storeHooks';
