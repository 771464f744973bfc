import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { inBrowser } from '../components/browser.js';
import Layer from '../components/dialogs/layer.js';
import ErrorBoundary from '../components/error_boundary.js';
import { useGo } from '../components/use_go.js';

// A fault in one screen leaves the others, and the way back, working.
export default function Screen({ style, children }) {
    const go = useGo();
    const isFocused = useIsFocused();
    return (
        <Layer inFront={isFocused} style={[styles.screen, style, inBrowser && !isFocused && styles.hidden]}>
            <ErrorBoundary onBack={go.back}>{children}</ErrorBoundary>
        </Layer>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    // On the web an inactive tab stays painted beneath the active one.
    hidden: { visibility: 'hidden' },
});
