import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useParts, useSession } from '../../components/app_context.js';
import { describeError } from '../../components/describe_error.js';
import Dialog from '../../components/dialog.js';
import ErrorText from '../../components/error_text.js';

export default function ScanDialog({ onClose }) {
    const { Viewfinder } = useParts().scanner;
    const { linking } = useSession();
    const [error, setError] = useState(null);
    const lastSeen = useRef(null);

    // The camera reports a code again with every frame that it stays in view.
    function read(text) {
        if (text === lastSeen.current) return;
        lastSeen.current = text;
        linking.readCode(text).then(onClose, (failure) => setError(describeError(failure)));
    }

    return (
        <Dialog
            title="Scan the code"
            message="Point the camera at the code on your other device."
            onClose={onClose}
            actions={[{ label: 'Cancel', kind: 'plain', onPress: () => onClose() }]}
        >
            <Viewfinder onScan={read} style={styles.viewfinder} />
            <ErrorText>{error}</ErrorText>
        </Dialog>
    );
}

const styles = StyleSheet.create({ viewfinder: { aspectRatio: 1, borderRadius: 12, overflow: 'hidden' } });
