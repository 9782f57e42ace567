/** Returns what TalkBack reads for a build's item: its name, its blessing and every enemy that it counters. */
export function describeItem({itemId, blessingId, counteredEnemyIds}, {t, getName, joinHeroNames}) {
    return [
        getName('item', itemId),
        blessingId && t('build.blessing', {name: getName('item', blessingId)}),
        counteredEnemyIds.length > 0 && t('build.counters', {heroes: joinHeroNames(counteredEnemyIds)}),
    ]
        .filter(Boolean)
        .join(', ');
}
