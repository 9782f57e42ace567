import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {useLocalization} from 'app/i18n';
import {colors, layout, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';
import {LoadoutTitle} from './LoadoutTitle';

const BULLET_SIZE = 5;

/** The emblem and its talents, in `width` dp. */
export function EmblemSummary({build, width}) {
    const {t, getName} = useLocalization();
    const {isLandscape, isSmall} = usePanelLayout();
    const measureText = useTextMeasure();
    const talentNames = build.talentIds.map((talentId) => getName('talent', talentId));
    const hasLongName = talentNames.some((name) => measureText(name, 'caption') > width - BULLET_SIZE - spacing.xs);
    const variant = (isLandscape && isSmall) || hasLongName ? 'micro' : 'caption';

    return (
        <View>
            <LoadoutTitle kind="emblem" id={build.emblemId} />
            {talentNames.length > 0 && (
                <View accessible aria-label={t('match.build.talents', {talents: talentNames.join(', ')})}>
                    {talentNames.map((name) => (
                        <View key={name} style={layout.tightRow}>
                            <View style={styles.bullet} />
                            <Text variant={variant} style={layout.shrink}>
                                {name}
                            </Text>
                        </View>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bullet: {width: BULLET_SIZE, height: BULLET_SIZE, backgroundColor: colors.muted, transform: [{rotate: '45deg'}]},
});
