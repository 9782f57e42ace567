import {useEffect} from 'react';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import {SuggestionRow} from './SuggestionRow';

const FADE_START_OPACITY = 0.4;
const FADE_TIMING = {duration: 160};

/** Fades in when its heroes change. Rows are keyed by rank, so a change updates them instead of mounting new ones. */
export function SuggestionList({suggestions, ...rowProps}) {
    const opacity = useSharedValue(1);
    const heroIdsKey = suggestions.map(({heroId}) => heroId).join();

    useEffect(() => {
        opacity.set(FADE_START_OPACITY);
        opacity.set(withTiming(1, FADE_TIMING));
    }, [opacity, heroIdsKey]);

    return (
        <Animated.View style={{opacity}}>
            {suggestions.map((suggestion, rankIndex) => (
                <SuggestionRow key={rankIndex} suggestion={suggestion} {...rowProps} />
            ))}
        </Animated.View>
    );
}
