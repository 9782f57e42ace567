import {IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {iconSizes} from 'app/theme';

export function CounteredEnemies({build}) {
    const {t, joinHeroNames} = useLocalization();
    const enemyIds = Array.from(new Set(build.items.flatMap((item) => item.counteredEnemyIds)));

    return (
        enemyIds.length > 0 && (
            <IconLabel
                icon="lightning-bolt"
                iconSize={iconSizes.xs}
                variant="micro"
                color="accent"
                label={t('build.counters', {heroes: joinHeroNames(enemyIds)})}
            />
        )
    );
}
