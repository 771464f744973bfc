import { StyleSheet, View } from 'react-native';
import Icon from '../../components/icon.js';
import ScrambledName from './scrambled_name.js';

// What the app switcher shows in place of anything private.
export default function Cover() {
    return (
        <View style={styles.cover}>
            <Icon name="lock" size={40} tone="accent" />
            <ScrambledName still />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
});
