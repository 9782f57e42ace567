import {useLocalization} from 'app/i18n';
import {iconSizes, LANE_ICONS} from 'app/theme';
import {IconLabel} from './IconLabel';

export function LaneLabel({lane, color = 'ally'}) {
    const {t} = useLocalization();

    return (
        <IconLabel
            icon={LANE_ICONS[lane]}
            iconSize={iconSizes.sm}
            variant="label"
            color={color}
            label={t(`laneTitles.${lane}`)}
        />
    );
}
