import { StyleSheet, View } from 'react-native';
import Button from '../../components/button.js';

export default function ButtonRow({ buttons }) {
    return (
        <View style={styles.row}>
            {buttons.filter(Boolean).map((button) => (
                <Button key={button.label} style={styles.button} {...button} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    button: { flexGrow: 1, flexBasis: 130, minHeight: 48, borderRadius: 12 },
});
