import {SegmentPicker} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useRankBand} from 'app/store';
import {RANK_BAND_ICONS} from 'app/theme';
import {RANK_BANDS} from 'core/content';

export function RankBandSelector() {
    const {t} = useLocalization();
    const {updateSettings} = useActions();
    const segments = RANK_BANDS.map((rankBand) => ({
        value: rankBand,
        icon: RANK_BAND_ICONS[rankBand],
        title: t(`rank.bands.${rankBand}`),
        subtitle: t(`rank.gameRanks.${rankBand}`),
    }));

    return (
        <SegmentPicker
            segments={segments}
            selectedValue={useRankBand()}
            onSelect={(rankBand) => updateSettings({rankBand})}
        />
    );
}
