export {createAppStore} from './createAppStore';
export {
    useAccessStatus,
    useBanSuggestions,
    useMyBuild,
    usePickSuggestions,
    useUsablePreparations,
} from './derivedHooks';
export {StoreProvider} from './StoreProvider';
export {useActions, useAppState, useCatalog, useDraft, useDraftContext, useMySlot, useRankBand} from './storeHooks';
