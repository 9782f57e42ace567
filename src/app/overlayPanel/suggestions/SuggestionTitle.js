import {View} from 'react-native';
import {Icon, Text, TierBadge} from 'app/components';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {iconSizes, layout, spacing} from 'app/theme';

/** A row's first line. Both texts drop to the micro size when the line exceeds `width`. */
export function SuggestionTitle({heroName, tier, isMyHero, laneLabel, width}) {
    const measureText = useTextMeasure();
    const starWidth = isMyHero ? iconSizes.sm + spacing.xs : 0;
    const laneWidth = laneLabel ? spacing.xs + measureText(laneLabel, 'caption') : 0;
    const isTooWide = starWidth + measureText(heroName, 'label') + spacing.xs + iconSizes.md + laneWidth > width;

    return (
        <View style={layout.tightRow}>
            {isMyHero && <Icon name="star" size={iconSizes.sm} color="accent" />}
            <Text variant={isTooWide ? 'micro' : 'label'}>{heroName}</Text>
            <TierBadge tier={tier} size={iconSizes.md} />
            {laneLabel && (
                <Text variant={isTooWide ? 'micro' : 'caption'} color="secondary">
                    {laneLabel}
                </Text>
            )}
        </View>
    );
}
