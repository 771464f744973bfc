import { useCallback, useState } from 'react';
import { useVault } from '../../components/app_context.js';
import EmptyState from '../../components/empty_state.js';
import Notice from '../../components/notice.js';
import Page from '../../components/page.js';
import Text from '../../components/text.js';
import { useRead } from './use_read.js';
import Version from './version.js';
import VersionRow from './version_row.js';

const NO_TEXT = { title: '', body: '' };

async function readHistory(vault, id) {
    await vault.flushDrafts();
    // A damaged note has no text to compare with, and needs its history most.
    const current = await vault.readNote(id).catch(() => NO_TEXT);
    return { current, versions: await vault.versions(id) };
}

export default function Versions({ note: { id, title, bodyRevision } }) {
    const vault = useVault();
    const [chosenAt, setChosenAt] = useState(null);
    const read = useCallback(() => readHistory(vault, id), [vault, id]);
    const { value: { current, versions } = {}, error } = useRead(read, bodyRevision);
    const index = versions?.findIndex(({ savedAt }) => savedAt === chosenAt) ?? -1;

    if (index >= 0)
        return <Version id={id} current={current} versions={versions} index={index} onChoose={setChosenAt} />;
    if (versions?.length === 0) {
        return (
            <Page title="History" scroll={false}>
                <EmptyState
                    icon="history"
                    message="No earlier versions yet"
                    detail="As you change this note, its earlier text is kept here, encrypted, on this device."
                />
            </Page>
        );
    }
    return (
        <Page title="History">
            <Text kind="small" tone="quiet" numberOfLines={2}>
                {`Earlier versions of “${title}” on this device`}
            </Text>
            {Boolean(error) && <Notice danger message={error} />}
            {versions?.map((version) => (
                <VersionRow
                    key={version.savedAt}
                    version={version}
                    onPress={() => setChosenAt(version.savedAt)}
                />
            ))}
        </Page>
    );
}
