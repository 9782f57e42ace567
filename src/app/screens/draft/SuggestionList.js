import {Fragment, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import {Text} from 'app/components';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {useLocalization} from 'app/i18n';
import {spacing} from 'app/theme';
import {SuggestionRow} from './SuggestionRow';

const FADE_START_OPACITY = 0.4;
const FADE_TIMING = {duration: 160};

/** Fades in when its heroes change. "Other heroes" heads the rows after the first `leadingRowCount`. */
export function SuggestionList({suggestions, leadingRowCount = 0, ...rowProps}) {
    const {t} = useLocalization();
    const [width, onLayout] = useLayoutWidth();
    const opacity = useSharedValue(1);
    const heroIdsKey = suggestions.map(({heroId}) => heroId).join();

    useEffect(() => {
        opacity.set(FADE_START_OPACITY);
        opacity.set(withTiming(1, FADE_TIMING));
    }, [opacity, heroIdsKey]);

    return (
        <Animated.View onLayout={onLayout} style={{opacity}}>
            {suggestions.map((suggestion, rankIndex) => (
                <Fragment key={rankIndex}>
                    {rankIndex > 0 && rankIndex === leadingRowCount && (
                        <Text role="heading" variant="overline" color="muted" style={styles.heading}>
                            {t('suggestions.otherHeroes')}
                        </Text>
                    )}
                    <SuggestionRow suggestion={suggestion} width={width} {...rowProps} />
                </Fragment>
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    heading: {paddingTop: spacing.sm, paddingHorizontal: spacing.md},
});
