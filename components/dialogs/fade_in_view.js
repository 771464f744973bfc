import Animated, { useReducedMotion } from 'react-native-reanimated';

const FADE_IN = {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: 140,
    animationTimingFunction: 'ease-out',
};

// Not an `entering` animation: on the web that hides the view for a frame, so its children cannot take focus.
export default function FadeInView({ style, ...rest }) {
    const isMotionReduced = useReducedMotion();
    return <Animated.View style={[style, !isMotionReduced && FADE_IN]} {...rest} />;
}
