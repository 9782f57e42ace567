import {RATE_COLUMNS} from 'core/tierList';

/** Returns a TierRow's tier and named rates, for TalkBack. */
export function describeTierRow(tierRow, {t, formatPercent}) {
    const rateLabels = RATE_COLUMNS.map(
        (column) => `${t(`tierList.columns.${column}`)} ${formatPercent(tierRow[column])}`,
    );

    return [t('common.tier', {tier: tierRow.tier}), ...rateLabels].join(', ');
}
