/** The icon of each hero tag that `findMainEnemyThreat` returns. */
export const THREAT_ICONS = {
    healer: 'heart-plus',
    crowdControl: 'link-lock',
    burstMage: 'auto-fix',
    physicalBurst: 'knife-military',
    sustainedMagic: 'fire',
    selfHealer: 'heart-pulse',
    shielder: 'shield',
    highHp: 'heart',
    attackSpeed: 'bow-arrow',
};
