import { StyleSheet } from 'react-native';
import Card from '../../components/card.js';
import ProgressBar from '../../components/progress_bar.js';
import Text from '../../components/text.js';
import ButtonRow from './button_row.js';
import { describeProgress } from './messages.js';

export default function TaskProgress({ task, onCancel }) {
    const { title, completed = 0, total, isCancellable = true } = task;
    return (
        <>
            <Card title={title} style={styles.card}>
                <ProgressBar label={title} value={total ? Math.min(completed / total, 1) : undefined} />
                <Text kind="detail">{describeProgress(task)}</Text>
            </Card>
            {isCancellable && (
                <ButtonRow buttons={[{ label: 'Cancel', kind: 'secondary', onPress: onCancel }]} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ card: { gap: 12, paddingBottom: 16 } });
