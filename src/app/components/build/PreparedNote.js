import {IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {iconSizes} from 'app/theme';

export function PreparedNote({variant = 'micro'}) {
    const {t} = useLocalization();

    return (
        <IconLabel
            icon="bookmark"
            iconSize={iconSizes.xs}
            label={t('build.prepared')}
            variant={variant}
            color="accent"
        />
    );
}
