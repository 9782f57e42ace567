import {View} from 'react-native';
import {OptionRow} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useActions, useRankBand} from 'app/store';
import {RANK_BAND_ICONS} from 'app/theme';
import {RANK_BANDS} from 'core/content';

export function RankSheet({onClose}) {
    const {t} = useLocalization();
    const {updateSettings} = useActions();
    const selectedBand = useRankBand();

    function selectRankBand(rankBand) {
        updateSettings({rankBand});
        onClose();
    }

    return (
        <Sheet title={t('rank.title')} description={t('rank.description')} onClose={onClose}>
            <View role="radiogroup">
                {RANK_BANDS.map((rankBand) => (
                    <OptionRow
                        key={rankBand}
                        icon={RANK_BAND_ICONS[rankBand]}
                        title={t(`rank.bands.${rankBand}`)}
                        description={t(`rank.gameRanks.${rankBand}`)}
                        isSelected={rankBand === selectedBand}
                        onPress={() => selectRankBand(rankBand)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
