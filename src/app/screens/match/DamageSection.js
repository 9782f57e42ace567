import {View} from 'react-native';
import {IconLabel} from 'app/components';
import {DamageMixBar, THREAT_ICONS} from 'app/components/draft';
import {DAMAGE_APPEARANCES} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {layout} from 'app/theme';
import {MatchSection} from './MatchSection';

export function DamageSection({physicalPercent, threatTag}) {
    const {t} = useLocalization();
    const threatLabel = threatTag && (
        <IconLabel
            icon={THREAT_ICONS[threatTag]}
            label={t('match.damage.threat', {threat: t(`draft.threats.${threatTag}`)})}
        />
    );

    return (
        <MatchSection title={t('match.damage.title')} accessory={threatLabel}>
            <View accessible style={layout.row}>
                <IconLabel
                    {...DAMAGE_APPEARANCES.physical}
                    variant="label"
                    label={t('teamCheck.physical', {percent: physicalPercent})}
                />
                <DamageMixBar physicalPercent={physicalPercent} style={layout.fill} />
                <IconLabel
                    {...DAMAGE_APPEARANCES.magic}
                    variant="label"
                    label={t('teamCheck.magic', {percent: 100 - physicalPercent})}
                />
            </View>
        </MatchSection>
    );
}
