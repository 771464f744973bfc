import { StyleSheet } from 'react-native';
import { inBrowser } from '../../../components/browser.js';
import Text from '../../../components/text.js';

// Invisible text that breaks into the same lines as the note's field does.
export default function TwinText({ style, ...rest }) {
    return <Text kind="body" textBreakStrategy="simple" style={[styles.text, style]} {...rest} />;
}

const styles = StyleSheet.create({
    text: { color: '#FFFFFF00', ...(inBrowser && { unicodeBidi: 'plaintext' }) },
});
