import { StyleSheet } from 'react-native';
import { useStyles } from '../theme/use_styles.js';
import { keyCaps } from './key_table.js';
import Text from './text.js';

// Renders one cap for each key of the shortcut `name` in the key table.
export default function KeyCaps({ name }) {
    const styles = useStyles(makeStyles);
    return keyCaps(name).map((cap) => (
        <Text key={cap} kind="detail" tone="text" style={styles.cap}>
            {cap}
        </Text>
    ));
}

const makeStyles = (theme) =>
    StyleSheet.create({
        cap: {
            minWidth: 24,
            paddingHorizontal: 7,
            paddingVertical: 3,
            borderRadius: 6,
            textAlign: 'center',
            backgroundColor: theme.colors.selected,
        },
    });
