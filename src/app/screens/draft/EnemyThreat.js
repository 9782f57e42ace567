import {IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {findMainEnemyThreat} from 'core/suggestions';

const THREAT_ICONS = {
    healer: 'heart-plus',
    crowdControl: 'link-lock',
    burstMage: 'auto-fix',
    physicalBurst: 'knife-military',
    sustainedMagic: 'fire',
    shielder: 'shield',
    highHp: 'heart',
    attackSpeed: 'bow-arrow',
};

export function EnemyThreat() {
    const {t} = useLocalization();
    const threatTag = useAppState(findMainEnemyThreat);

    return threatTag && <IconLabel icon={THREAT_ICONS[threatTag]} label={t(`draft.threats.${threatTag}`)} />;
}
