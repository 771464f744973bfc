import { StyleSheet, View } from 'react-native';
import Card from '../../components/card.js';

export default function Panel({ title, children }) {
    return (
        <View role="region" aria-label={title}>
            <Card title={title} style={styles.card}>
                {children}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingBottom: 16 } });
