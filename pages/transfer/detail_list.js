import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/button.js';
import Card from '../../components/card.js';
import Text from '../../components/text.js';

const INITIAL_ROW_COUNT = 20;
const PAGE_SIZE = 100;
// Keeps a line in reading order when it starts with a right-to-left file name.
const LEFT_TO_RIGHT_MARK = '\u200e';

const joinLines = (lines) => lines.map((line) => LEFT_TO_RIGHT_MARK + line).join('\n');

// A paginated card, because `items` may number thousands. `describeItem(item)` returns {name, lines}.
export default function DetailList({ title, items, describeItem, children }) {
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    if (items.length === 0) return null;
    const rows = items.slice(0, rowCount).map(describeItem);
    return (
        <Card title={title} style={styles.card}>
            {children}
            {rows.map(({ name, lines = [] }, index) => (
                <View key={index} accessible style={styles.row}>
                    <Text numberOfLines={2}>{name}</Text>
                    {lines.length > 0 && <Text kind="detail">{joinLines(lines)}</Text>}
                </View>
            ))}
            {items.length > rowCount && (
                <Button
                    kind="plain"
                    label={`Show more (${(items.length - rowCount).toLocaleString('en')})`}
                    onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 10, paddingBottom: 16 },
    row: { gap: 2 },
});
