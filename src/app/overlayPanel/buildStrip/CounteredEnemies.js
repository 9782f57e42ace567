import {IconLabel} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {useLocalization} from 'app/i18n';
import {iconSizes, spacing} from 'app/theme';

/** Names the enemies that the build's items counter, or counts them when the names exceed `width`. */
export function CounteredEnemies({build, width}) {
    const {t, joinHeroNames} = useLocalization();
    const fitText = useTextFit();
    const enemyIds = Array.from(new Set(build.items.flatMap((item) => item.counteredEnemyIds)));
    if (enemyIds.length === 0) {
        return null;
    }
    const {text, variant} = fitText({
        texts: [
            t('build.counters', {heroes: joinHeroNames(enemyIds)}),
            t('panel.counteredEnemyCount', {count: enemyIds.length}),
        ],
        variants: ['micro'],
        width: width - iconSizes.xs - spacing.xs,
    });

    return <IconLabel icon="lightning-bolt" iconSize={iconSizes.xs} variant={variant} color="accent" label={text} />;
}
