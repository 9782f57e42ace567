import Animated, {css, useReducedMotion} from 'react-native-reanimated';

function createAnimation(durationMs, keyframes) {
    return {
        animationName: css.keyframes(keyframes),
        animationDuration: `${durationMs}ms`,
        animationTimingFunction: 'ease-out',
    };
}

const ANIMATIONS = {
    fade: createAnimation(160, {from: {opacity: 0.3}}),
    scale: createAnimation(140, {from: {transform: [{scale: 0.9}]}}),
    rise: createAnimation(220, {from: {transform: [{translateY: 320}]}}),
    shake: createAnimation(240, {'25%': {transform: [{translateX: -4}]}, '75%': {transform: [{translateX: 4}]}}),
};

/** Plays an `animation` when it mounts; change its `key` to replay it. */
export function Entrance({animation, style, children}) {
    const isMotionReduced = useReducedMotion();

    return <Animated.View style={[style, !isMotionReduced && ANIMATIONS[animation]]}>{children}</Animated.View>;
}
