import { StyleSheet } from 'react-native';
import { TYPE_ICONS } from '../../../components/describe_entry.js';
import Text from '../../../components/text.js';
import WatchRow from './watch_row.js';

export default function PageRows({ page, onNavigate, onToggle }) {
    const renderTextRow = (row) => (
        <Text key={row.id} style={styles.text}>
            {row.text}
        </Text>
    );
    const renderItemRow = (row) => (
        <WatchRow
            key={row.id}
            role="checkbox"
            aria-checked={row.done}
            icon={row.done ? 'checkbox-marked' : 'checkbox-blank-outline'}
            text={row.text}
            tone={row.done ? 'quiet' : 'text'}
            onPress={() => onToggle(row)}
        />
    );
    const renderChildRow = (row) => (
        <WatchRow
            key={row.id}
            icon={row.locked ? 'lock' : TYPE_ICONS[row.type]}
            text={row.text}
            tone={row.locked ? 'quiet' : 'text'}
            onPress={() => onNavigate({ id: row.id, isLocked: row.locked })}
        />
    );
    const rowRenderers = { note: renderTextRow, list: renderItemRow, folder: renderChildRow };
    return (
        <>
            <Text kind="title" tone="accent" role="heading" aria-level={3} style={styles.text}>
                {page.title}
            </Text>
            {page.rows.length === 0 && (
                <Text kind="detail" style={styles.text}>
                    Nothing here yet
                </Text>
            )}
            {page.rows.map(rowRenderers[page.type])}
        </>
    );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 8, paddingVertical: 2 } });
