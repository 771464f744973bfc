import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

// `value` runs from 0 to 1. Without one, the bar shows work of unknown length.
export default function ProgressBar({ value, label, style }) {
    const known = Number.isFinite(value);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={known ? Math.round(value * 100) : undefined}
            style={style}
        >
            <View aria-hidden style={styles.bar}>
                <PaperProgressBar progress={known ? value : 0} indeterminate={!known} style={styles.bar} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
