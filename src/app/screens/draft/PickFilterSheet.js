import {Button, DetailRow, SwitchIndicator, Text} from 'app/components';
import {LaneTiles} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';

export function PickFilterSheet({filter, onChange, onClose}) {
    const {t} = useLocalization();
    const selectLane = (lane) => onChange({...filter, lane});

    return (
        <Sheet title={t('filter.title')} onClose={onClose}>
            <Text variant="overline" color="secondary">
                {t('lane.label')}
            </Text>
            <Button
                role="radio"
                aria-checked={filter.lane === null}
                icon="view-grid"
                label={t('filter.allLanes')}
                variant={filter.lane === null ? 'primary' : 'secondary'}
                onPress={() => selectLane(null)}
            />
            <LaneTiles selectedLane={filter.lane} onSelectLane={selectLane} />
            <DetailRow
                role="switch"
                aria-checked={filter.isMyHeroesOnly}
                icon="bookmark-multiple"
                title={t('filter.myHeroes')}
                description={t('filter.myHeroesDescription')}
                onPress={() => onChange({...filter, isMyHeroesOnly: !filter.isMyHeroesOnly})}>
                <SwitchIndicator isOn={filter.isMyHeroesOnly} />
            </DetailRow>
            <Button label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
}
