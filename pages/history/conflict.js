import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVault } from '../../components/app_context.js';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';
import Text from '../../components/text.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import DifferenceView from './difference_view.js';
import { useRead } from './use_read.js';

const CHOICES = {
    note: { label: 'Keep the note', kind: 'secondary', outcome: 'Settled. The copy is in Recently deleted.' },
    copy: {
        label: 'Keep the copy',
        kind: 'secondary',
        outcome: "Settled. The note's own text is in History.",
    },
    both: { label: 'Keep both', kind: 'primary', outcome: 'Settled. Both texts are kept.' },
};

export default function Conflict({ copy, note }) {
    const vault = useVault();
    const dialogs = useDialogs();
    const go = useGo();
    const read = useCallback(
        () => Promise.all([note.id, copy.id].map(vault.readNote)),
        [vault, note.id, copy.id],
    );
    const { value: texts, error } = useRead(read, `${note.bodyRevision} ${copy.bodyRevision}`);

    async function settle(choice) {
        await vault.settleConflict(copy.id, choice);
        go.item(note.id, { replace: true });
        dialogs.toast(CHOICES[choice].outcome);
    }

    if (error) return <EmptyState icon="file-alert-outline" message={error} />;
    if (!texts) return null;
    return (
        <>
            <Text kind="small" tone="quiet" numberOfLines={3} style={styles.introduction}>
                {`Choose the text for “${note.title}”. Keeping both puts the copy's below the note's.`}
            </Text>
            <DifferenceView
                before={texts[0].body}
                after={texts[1].body}
                removedLabel="Only in the note"
                addedLabel="Only in the copy"
            />
            <View style={styles.choices}>
                {Object.entries(CHOICES).map(([choice, { label, kind }]) => (
                    <Button
                        key={choice}
                        label={label}
                        kind={kind}
                        onPress={() => dialogs.attempt(() => settle(choice))}
                        style={styles.choice}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    introduction: { marginHorizontal: 16, marginTop: 8, marginBottom: 12 },
    choices: { padding: 16, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    choice: { flexGrow: 1, flexBasis: 136, paddingHorizontal: 8 },
});
