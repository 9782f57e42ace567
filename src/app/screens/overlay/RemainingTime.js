import {Fragment} from 'react';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';

const MINUTES_PER_HOUR = 60;

function listTimeParts({type, remainingMinutes}) {
    const hours = Math.floor(remainingMinutes / MINUTES_PER_HOUR);
    if (type === 'notStarted') {
        return [{value: hours, unitKey: 'overlay.hoursFreeUnit'}];
    }
    const minutesPart = {value: remainingMinutes % MINUTES_PER_HOUR, unitKey: 'overlay.minutesLeftUnit'};

    return hours === 0 ? [minutesPart] : [{value: hours, unitKey: 'overlay.hoursUnit'}, minutesPart];
}

export function RemainingTime({status}) {
    const {t} = useLocalization();
    if (status.type === 'locked') {
        return <Text variant="display">{t('overlay.locked')}</Text>;
    }

    return (
        <Text variant="display">
            {listTimeParts(status).map(({value, unitKey}) => (
                <Fragment key={unitKey}>
                    {value}
                    <Text variant="displayUnit" color="secondary">{` ${t(unitKey)} `}</Text>
                </Fragment>
            ))}
        </Text>
    );
}
