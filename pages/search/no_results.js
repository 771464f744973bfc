import { ScrollView, StyleSheet } from 'react-native';
import { useSession, useStore } from '../../components/app_context.js';
import { describeError } from '../../components/describe_error.js';
import EmptyState from '../../components/empty_state.js';

function describe({ isBlank, done, error }, hasPasscode) {
    if (isBlank) {
        const detail = 'Words can come in any order.\nPut “quotes” around a phrase.';
        return { icon: 'magnify', message: 'Find any note, folder or to-do', detail };
    }
    if (error)
        return {
            icon: 'alert-circle-outline',
            message: "The search didn't finish",
            detail: describeError(error),
        };
    if (!done) return { icon: 'magnify', message: 'Searching…' };
    const detail = hasPasscode ? 'Locked items are searched by title only.' : 'Try fewer or shorter words.';
    return { icon: 'magnify-close', message: 'Nothing found', detail };
}

export default function NoResults({ found }) {
    const hasPasscode = useStore(useSession().passcode, ({ isSet }) => isSet);
    return (
        <ScrollView contentContainerStyle={styles.fill}>
            <EmptyState {...describe(found, hasPasscode)} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
