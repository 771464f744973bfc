import { Platform, StyleSheet, Text } from 'react-native';
import { useStyles } from '../../theme/use_styles.js';

const ROLES = Platform.select({ web: { removed: 'deletion', added: 'insertion' }, default: {} });

// The two kinds differ by their line as well as their color.
export default function MarkedText({ kind, children }) {
    const styles = useStyles(makeStyles);
    return (
        <Text role={ROLES[kind]} style={styles[kind]}>
            {children}
        </Text>
    );
}

const makeStyles = ({ colors }) =>
    StyleSheet.create({
        removed: {
            borderRadius: 3,
            backgroundColor: `${colors.danger}38`,
            textDecorationLine: 'line-through',
        },
        added: { borderRadius: 3, backgroundColor: `${colors.accent}42`, textDecorationLine: 'underline' },
    });
