import {View} from 'react-native';
import {Button, DetailRow, Icon, MyHeroesFirstRow, Text} from 'app/components';
import {LaneTiles} from 'app/components/draft';
import {useLaneFilter} from 'app/hooks/useLaneFilter';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {layout} from 'app/theme';

export function PickFilterSheet({onOpenHeroPool, onClose}) {
    const {t} = useLocalization();
    const {laneFilter, setLaneFilter} = useLaneFilter();
    const myHeroCount = useMyHeroes().size;

    function openHeroPool() {
        onClose();
        onOpenHeroPool();
    }

    return (
        <Sheet title={t('filter.title')} onClose={onClose}>
            <Text role="heading" variant="overline" color="secondary">
                {t('lane.label')}
            </Text>
            <Button
                role="radio"
                aria-checked={laneFilter === null}
                icon="view-grid"
                label={t('filter.allLanes')}
                variant={laneFilter === null ? 'primary' : 'secondary'}
                onPress={() => setLaneFilter(null)}
            />
            <LaneTiles selectedLane={laneFilter} onSelectLane={setLaneFilter} />
            <View>
                <MyHeroesFirstRow />
                <DetailRow icon="pencil-outline" title={t('filter.editMyHeroes')} onPress={openHeroPool}>
                    <View style={layout.tightRow}>
                        <Text variant="caption" color="secondary">
                            {t('myHeroes.count', {count: myHeroCount})}
                        </Text>
                        <Icon name="chevron-right" />
                    </View>
                </DetailRow>
            </View>
            <Button label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
}
