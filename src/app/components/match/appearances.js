const RELATION_APPEARANCES = {
    counters: {textKey: 'counters', icon: 'arrow-up-bold', color: 'positive'},
    weakTo: {textKey: 'weakTo', icon: 'arrow-down-bold', color: 'enemy'},
    unlisted: {textKey: 'unlisted', icon: 'minus', color: 'muted'},
};

export const DAMAGE_APPEARANCES = {
    physical: {icon: 'sword', color: 'physical'},
    magic: {icon: 'auto-fix', color: 'magic'},
    mixed: {icon: 'circle-half-full', color: 'secondary'},
};

/** `relation` is that of a matchup: null for an unlisted pair. */
export function getRelationAppearance(relation) {
    return RELATION_APPEARANCES[relation ?? 'unlisted'];
}
