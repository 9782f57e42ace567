import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {Chip, OptionRow} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {LANE_ICONS} from 'app/theme';
import {LANES} from 'core/content';

/** A chip that opens the lanes in a sheet. A null lane means all lanes. */
export function LaneFilter({selectedLane, onSelectLane}) {
    const {t} = useLocalization();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const getLaneName = (lane) => (lane ? t(`lanes.${lane}`) : t('tierList.allLanes'));

    function openSheet() {
        Keyboard.dismiss();
        setIsSheetOpen(true);
    }

    function selectLane(lane) {
        setIsSheetOpen(false);
        onSelectLane(lane);
    }

    return (
        <>
            <Chip
                icon="filter-variant"
                label={getLaneName(selectedLane)}
                aria-label={`${t('tierList.lane')}, ${getLaneName(selectedLane)}`}
                isActive={selectedLane !== null}
                hasMenu
                onPress={openSheet}
            />
            {isSheetOpen && (
                <Sheet title={t('tierList.lane')} onClose={() => setIsSheetOpen(false)}>
                    <View role="radiogroup">
                        {[null, ...LANES].map((lane) => (
                            <OptionRow
                                key={lane ?? 'all'}
                                icon={lane ? LANE_ICONS[lane] : 'view-grid'}
                                title={getLaneName(lane)}
                                isSelected={lane === selectedLane}
                                onPress={() => selectLane(lane)}
                            />
                        ))}
                    </View>
                </Sheet>
            )}
        </>
    );
}
