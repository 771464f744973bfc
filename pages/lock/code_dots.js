import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { countOf } from '../../components/count_of.js';
import { useStyles } from '../../theme/use_styles.js';

const PULSE = {
    animationName: { to: { opacity: 0.3 } },
    animationDuration: 350,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
};

// One dot for each digit typed, and none for those to come: the code's length is a secret too.
export default function CodeDots({ count, busy }) {
    const styles = useStyles(makeStyles);
    const still = useReducedMotion();
    return (
        <Animated.View style={busy && !still && PULSE}>
            <View accessible role="img" aria-label={`${countOf(count, 'digit')} entered`} style={styles.dots}>
                {Array.from({ length: count }, (_, index) => (
                    <View key={index} style={[styles.dot, busy && styles.busy]} />
                ))}
            </View>
        </Animated.View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        dots: { minWidth: 14, height: 14, flexDirection: 'row', gap: 12 },
        dot: { width: 14, height: 14, borderRadius: 7, backgroundColor: theme.colors.text },
        busy: { backgroundColor: theme.colors.accent },
    });
