import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/use_theme.js';
import { useDismiss } from '../use_dismiss.js';
import { useHistoryDismiss } from '../use_history_dismiss.js';

const RIGHT_MOUSE_BUTTON = 2;

// What lies around a dialog or a menu. Escape and Android's back button dismiss it; so does a press, unless
// it is `firm`.
export default function Backdrop({ onDismiss, clear, firm }) {
    const { colors } = useTheme();
    useDismiss(() => onDismiss?.());
    useHistoryDismiss(onDismiss);

    function handlePress() {
        if (!firm) onDismiss?.();
    }

    // The long press that opened a menu also fires `contextmenu` here, and must not dismiss that menu.
    function handleContextMenu(event) {
        event.preventDefault();
        if (event.nativeEvent.button === RIGHT_MOUSE_BUTTON) handlePress();
    }

    return (
        <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handlePress}
            onContextMenu={handleContextMenu}
            style={[StyleSheet.absoluteFill, styles.backdrop, !clear && { backgroundColor: colors.scrim }]}
        />
    );
}

const styles = StyleSheet.create({ backdrop: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 } });
