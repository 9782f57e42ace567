// Names of Material Design Icons.

export const LANE_ICONS = {
    gold: 'gold',
    exp: 'chevron-triple-up',
    mid: 'star-four-points',
    jungle: 'paw',
    roam: 'shoe-print',
};

export const ROLE_ICONS = {
    all: 'view-grid',
    tank: 'shield',
    fighter: 'axe-battle',
    assassin: 'knife-military',
    mage: 'auto-fix',
    marksman: 'bow-arrow',
    support: 'heart-plus',
};

export const RANK_BAND_ICONS = {low: 'shield-outline', mid: 'shield-half-full', high: 'shield-crown', top: 'crown'};

export const SLOT_GROUP_ICONS = {allies: 'shield-account', enemies: 'sword', bans: 'cancel'};
