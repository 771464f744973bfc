import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/use_theme.js';
import { useDismiss } from '../use_dismiss.js';

// What lies around a dialog or a menu. Escape and Android's back button dismiss it; so does a press, unless
// it is `firm`.
export default function Backdrop({ onDismiss, clear, firm }) {
    const { colors } = useTheme();
    useDismiss(() => onDismiss?.());
    const press = (event) => {
        event.preventDefault();
        if (!firm) onDismiss?.();
    };
    return (
        <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={press}
            onContextMenu={press}
            style={[StyleSheet.absoluteFill, styles.backdrop, !clear && { backgroundColor: colors.scrim }]}
        />
    );
}

const styles = StyleSheet.create({ backdrop: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 } });
