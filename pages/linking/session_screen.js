import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSession, useStore } from '../../components/app_context.js';
import Failure from './failure.js';
import Joining from './joining.js';
import Recovery from './recovery.js';

// What shows in place of the app while there is no vault to show.
export default function SessionScreen() {
    const phase = useStore(useSession(), (state) => state.phase);
    const [isRecovering, setRecovering] = useState(false);

    function content() {
        if (phase === 'joining') return <Joining />;
        if (phase === 'recovery') return <Recovery />;
        if (isRecovering) return <Recovery onBack={() => setRecovering(false)} />;
        return <Failure onRecover={() => setRecovering(true)} />;
    }

    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.screen}>
            {content()}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    screen: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 440,
        padding: 16,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: 12,
    },
});
