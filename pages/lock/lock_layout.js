import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Icon from '../../components/icon.js';

const ROOM_FOR_ICON = 700;

// The column that the lock screen and a locked item share. Short screens give the icon's room to the pad.
export default function LockLayout({ children }) {
    const roomy = useWindowDimensions().height >= ROOM_FOR_ICON;
    return (
        <ScrollView
            keyboardShouldPersistTaps="always"
            contentContainerStyle={[styles.column, roomy && styles.roomy]}
        >
            {roomy && <Icon name="lock" size={40} tone="accent" />}
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    column: {
        flexGrow: 1,
        paddingHorizontal: 16,
        paddingVertical: 4,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    roomy: { gap: 20 },
});
