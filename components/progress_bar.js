import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyles } from '../theme/use_styles.js';

const WIDTH_TRANSITION = { transitionProperty: 'width', transitionDuration: 200 };
const INDETERMINATE_ANIMATION = {
    width: '40%',
    animationName: { from: { left: '-40%' }, to: { left: '100%' } },
    animationDuration: 1400,
    animationIterationCount: 'infinite',
};

// `value` runs from 0 to 1. Without a `value`, the bar is indeterminate.
// Paper's ProgressBar always requests the native animation driver, which logs a warning on the web.
export default function ProgressBar({ value, label, style }) {
    const styles = useStyles(makeStyles);
    const isDeterminate = Number.isFinite(value);
    const percent = isDeterminate ? Math.round(value * 100) : undefined;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <Animated.View
                style={isDeterminate ? [WIDTH_TRANSITION, { width: `${percent}%` }] : INDETERMINATE_ANIMATION}
            >
                <View style={styles.bar} />
            </Animated.View>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        track: { borderRadius: 3, overflow: 'hidden', backgroundColor: theme.colors.selected },
        bar: { height: 6, borderRadius: 3, backgroundColor: theme.colors.accent },
    });
