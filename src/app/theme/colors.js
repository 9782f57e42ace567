/** Returns a six-digit hex `color` with an `opacity` from 0 to 1. */
export function addAlpha(color, opacity) {
    const alphaHex = Math.round(opacity * 255).toString(16);

    return color + alphaHex.padStart(2, '0');
}

export const colors = {
    background: '#0A0E1A',
    surface: '#131929',
    raised: '#1E263B',
    divider: '#252E46',
    outline: '#62708F',
    text: '#F3F6FC',
    secondary: '#B4BED4',
    muted: '#909CB8',
    accent: '#FFC940',
    onAccent: '#1A1300',
    ally: '#6CB4FF',
    allyPlate: '#143C78',
    allyGlow: '#1E6BFF',
    enemy: '#FF8089',
    enemyPlate: '#5E1826',
    enemyGlow: '#FF2E4D',
    conflict: '#DC1430',
    positive: '#62DFA4',
    physical: '#FFA866',
    magic: '#BCA0FF',
    scrim: '#03050BC7',
    chip: '#F3F6FC1F',
    faintChip: '#F3F6FC0F',
};

/** The colour token of each slot group's label. */
export const SLOT_GROUP_COLORS = {allies: 'ally', enemies: 'enemy', bans: 'secondary'};
