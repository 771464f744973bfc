import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyles } from '../theme/use_styles.js';
import Touchable from './touchable.js';

const SLIDE = { transitionProperty: 'transform', transitionDuration: 120 };

// `label` is the accessible name; the row that holds the switch shows the words.
export default function Switch({ label, value, onValueChange, disabled }) {
    const styles = useStyles(makeStyles);
    return (
        <Touchable
            filled
            role="switch"
            label={label}
            aria-checked={Boolean(value)}
            disabled={disabled}
            onPress={() => onValueChange(!value)}
            style={styles.target}
        >
            <View style={[styles.track, value && styles.trackOn]}>
                <Animated.View style={[SLIDE, { transform: [{ translateX: value ? 18 : 0 }] }]}>
                    <View style={[styles.thumb, value && styles.thumbOn]} />
                </Animated.View>
            </View>
        </Touchable>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        target: { width: 44, height: 44, borderRadius: 12, justifyContent: 'center' },
        track: {
            padding: 3,
            borderRadius: 13,
            alignItems: 'flex-start',
            backgroundColor: theme.colors.selected,
        },
        trackOn: { backgroundColor: theme.colors.accent },
        thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: theme.colors.quiet },
        thumbOn: { backgroundColor: theme.colors.onAccent },
    });
