import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {iconSizes, layout, sizes} from 'app/theme';
import {PointsSheet} from './PointsSheet';

/** The caption of a hero's matchup points. A tap opens their explanation. */
export function PointsNote({heroId, style}) {
    const {t, getHeroName} = useLocalization();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const note = t('match.points.note', {hero: getHeroName(heroId)});

    return (
        <>
            <Touchable
                aria-label={`${t('match.points.title')}: ${note}`}
                onPress={() => setIsSheetOpen(true)}
                style={[layout.tightRow, styles.note, style]}>
                <Text variant="caption" color="muted" style={layout.shrink}>
                    {note}
                </Text>
                <Icon name="information-outline" size={iconSizes.sm} color="secondary" />
            </Touchable>
            {isSheetOpen && <PointsSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    note: {flexShrink: 1, minHeight: sizes.touchTarget},
});
