import {useState} from 'react';
import {Chip} from 'app/components';
import {useLaneFilter} from 'app/hooks/useLaneFilter';
import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {getMyHeroId} from 'core/draft';
import {PickFilterSheet} from './PickFilterSheet';

export function PickFilter({onOpen, onOpenHeroPool}) {
    const {t} = useLocalization();
    const {laneFilter} = useLaneFilter();
    const hasStar = useAppState(({settings, draft}) => settings.isMyHeroesFirst && getMyHeroId(draft) === null);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const laneLabel = laneFilter ? t(`lanes.${laneFilter}`) : t('filter.allLanes');

    function openSheet() {
        setIsSheetOpen(true);
        onOpen();
    }

    return (
        <>
            <Chip
                aria-label={[t('filter.title'), laneLabel, hasStar && t('myHeroes.first')].filter(Boolean).join(', ')}
                icon={hasStar ? 'star' : 'filter-variant'}
                label={laneLabel}
                isActive={laneFilter !== null || hasStar}
                hasMenu
                onPress={openSheet}
            />
            {isSheetOpen && <PickFilterSheet onOpenHeroPool={onOpenHeroPool} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
