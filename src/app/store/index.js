export {createAppStore} from './createAppStore';
export {
    useAccessStatus,
    useBanSuggestions,
    useMyBuild,
    usePickSuggestions,
    useUsablePreparations,
} from './derivedHooks';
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
