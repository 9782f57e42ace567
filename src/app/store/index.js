export {createAppStore} from './createAppStore';
export {useAccessStatus, useMyBuild, useUsablePreparations} from './derivedHooks';
export {StoreProvider} from './StoreProvider';
export {
    useActions,
    useAppState,
    useAppStore,
    useCatalog,
    useDraft,
    useDraftContext,
    useMySlot,
    useRankBand,
} from './storeHooks';
