import {IconLabel} from 'app/components';
import {THREAT_ICONS} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {findMainEnemyThreat} from 'core/suggestions';

export function EnemyThreat() {
    const {t} = useLocalization();
    const threatTag = useAppState(findMainEnemyThreat);

    return threatTag && <IconLabel icon={THREAT_ICONS[threatTag]} label={t(`draft.threats.${threatTag}`)} />;
}
