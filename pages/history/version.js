import { StyleSheet, View } from 'react-native';
import { useVault } from '../../components/app_context.js';
import Button from '../../components/button.js';
import { formatDateTime } from '../../components/format_date.js';
import IconButton from '../../components/icon_button.js';
import Page from '../../components/page.js';
import Text from '../../components/text.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useDismiss } from '../../components/use_dismiss.js';
import { useGo } from '../../components/use_go.js';
import DifferenceView from './difference_view.js';

const withTitle = ({ title, body }) => (title ? `${title}\n\n${body}` : body);

// One earlier version, marked with what restoring it would take away and bring back.
export default function Version({ id, current, versions, index, onChoose }) {
    const vault = useVault();
    const dialogs = useDialogs();
    const go = useGo();
    const version = versions[index];
    const toList = () => onChoose(null);
    useDismiss(toList);

    async function restore() {
        await vault.restoreVersion(id, version.savedAt);
        go.item(id, { replace: true });
        dialogs.toast('Restored. The text that it replaced is in History.');
    }

    const stepTo = (label, icon, other) => (
        <IconButton
            key={label}
            icon={icon}
            label={label}
            disabled={!other}
            onPress={() => onChoose(other.savedAt)}
        />
    );
    const steps = [
        stepTo('Newer version', 'chevron-up', versions[index - 1]),
        stepTo('Older version', 'chevron-down', versions[index + 1]),
    ];

    return (
        <Page title="History" scroll={false} onBack={toList} actions={steps}>
            <Text kind="title" tone="accent" aria-live="polite" style={styles.date}>
                {formatDateTime(version.savedAt)}
                <Text kind="detail">{`  ${index + 1} of ${versions.length}`}</Text>
            </Text>
            <DifferenceView
                key={version.savedAt}
                before={withTitle(current)}
                after={withTitle(version)}
                removedLabel="Only in the note now"
                addedLabel="Only in this version"
            />
            <View style={styles.foot}>
                <Button label="Restore this version" onPress={() => dialogs.attempt(restore)} />
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    date: { paddingHorizontal: 16, paddingVertical: 8 },
    foot: { padding: 16 },
});
