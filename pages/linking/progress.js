import { StyleSheet, View } from 'react-native';
import { countOf } from '../../components/count_of.js';
import ProgressBar from '../../components/progress_bar.js';
import Text from '../../components/text.js';

// `progress` is {done, total}. A download doesn't know its total, and a step that has just begun has neither.
export default function Progress({ label, progress, style }) {
    const { done, total } = progress ?? {};
    const share = total ? Math.min(done / total, 1) : undefined;
    const amount = total ? `${Math.floor(share * 100)}%` : done && countOf(done, 'item');
    return (
        <View style={[styles.progress, style]}>
            <ProgressBar label={label} value={share} />
            <Text kind="detail">{amount ? `${label} · ${amount}` : label}</Text>
        </View>
    );
}

const styles = StyleSheet.create({ progress: { gap: 8 } });
