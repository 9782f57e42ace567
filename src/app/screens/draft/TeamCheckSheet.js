import {View} from 'react-native';
import {Button, DetailRow, IconLabel} from 'app/components';
import {DamageMixBar} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useDraft} from 'app/store';
import {layout} from 'app/theme';
import {listHeroIds} from 'core/draft';
import {TeamGapRow} from './TeamGapRow';

/** `teamCheck` is the result of `useTeamCheck`. */
export function TeamCheckSheet({teamCheck, onClose}) {
    const {t, joinHeroNames} = useLocalization();
    const allyIds = listHeroIds(useDraft(), 'allies');
    const {physicalPercent, isDamageBalanced, gaps, pickGapHero} = teamCheck;

    function handlePick(gap) {
        pickGapHero(gap);
        onClose();
    }

    return (
        <Sheet title={t('teamCheck.title')} note={joinHeroNames(allyIds)} onClose={onClose}>
            <View style={[layout.row, layout.spreadRow]}>
                <IconLabel
                    icon="sword"
                    variant="label"
                    color="physical"
                    label={t('teamCheck.physical', {percent: physicalPercent})}
                />
                {isDamageBalanced && <IconLabel icon="check-bold" color="positive" label={t('teamCheck.balanced')} />}
                <IconLabel
                    icon="auto-fix"
                    variant="label"
                    color="magic"
                    label={t('teamCheck.magic', {percent: 100 - physicalPercent})}
                />
            </View>
            <DamageMixBar physicalPercent={physicalPercent} />
            <View>
                {gaps.map((gap, index) => (
                    <TeamGapRow
                        key={gap.type}
                        gap={gap}
                        hasDivider={index < gaps.length - 1}
                        onPickHero={() => handlePick(gap)}
                    />
                ))}
                {gaps.length === 0 && <DetailRow icon="check-circle" iconColor="positive" {...t('teamCheck.noGaps')} />}
            </View>
            <Button label={t('common.done')} variant="secondary" onPress={onClose} />
        </Sheet>
    );
}
