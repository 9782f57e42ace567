import {View} from 'react-native';
import {FittedName, IconLabel, Text} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, iconSizes, LANE_ICONS, layout} from 'app/theme';

/** The build's hero and lane. A fallback build says so in place of the lane. */
export function BuildHero({build}) {
    const {t, getHeroName} = useLocalization();
    const {heroId, lane, fallbackLane} = build;

    return (
        <View accessible style={layout.tightRow}>
            <HeroIcon heroId={heroId} size={gameIconSizes.compact} />
            <View style={layout.fill}>
                <FittedName name={getHeroName(heroId)} variant="label" maxLength={10} />
                {fallbackLane === null ? (
                    <IconLabel
                        icon={LANE_ICONS[lane]}
                        iconSize={iconSizes.xs}
                        variant="micro"
                        color="ally"
                        label={t(`lanes.${lane}`)}
                    />
                ) : (
                    <Text variant="micro" color="accent">
                        {t('match.build.fallback', {lane: t(`lanes.${fallbackLane}`)})}
                    </Text>
                )}
            </View>
        </View>
    );
}
