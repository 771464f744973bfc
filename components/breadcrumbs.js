import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVaultValue } from './app_context.js';
import Crumb, { MAX_CRUMB_FONT_SCALE } from './crumb.js';
import PathDialog from './folders/path_dialog.js';
import Text from './text.js';
import { useDialogs } from './use_dialogs.js';

const MOST_IN_FULL = 3;
// Non-breaking spaces widen the touch target.
const ELLIPSIS = '\u00A0\u00A0…\u00A0\u00A0';

// Library › A › B › C. A deeper path keeps its two ends, and the "…" between them lists every folder on the way.
export default function Breadcrumbs({ folderId, onOpen, style }) {
    const dialogs = useDialogs();
    const path = useVaultValue((vault) => {
        const folder = folderId && vault.entry(folderId);
        return folder ? [...vault.path(folderId), folder] : [];
    });
    const shortened = path.length > MOST_IN_FULL;

    async function showPath() {
        const id = await dialogs.show(PathDialog, { folderId });
        if (id) onOpen(id);
    }

    const separator = (
        <Text
            kind="small"
            tone="quiet"
            aria-hidden
            maxFontSizeMultiplier={MAX_CRUMB_FONT_SCALE}
            style={styles.separator}
        >
            {' › '}
        </Text>
    );
    return (
        <View role="navigation" aria-label="Path" style={[styles.crumbs, style]}>
            <Crumb whole folderId={null} title="Library" current={!folderId} onPress={() => onOpen(null)} />
            {shortened && (
                <>
                    {separator}
                    <Crumb whole title={ELLIPSIS} label="Folders above" onPress={showPath} />
                </>
            )}
            {(shortened ? path.slice(-2) : path).map(({ id, title }) => (
                <Fragment key={id}>
                    {separator}
                    <Crumb
                        whole={title.length < 5}
                        folderId={id}
                        title={title}
                        current={id === folderId}
                        onPress={() => onOpen(id)}
                    />
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    crumbs: { flexDirection: 'row', alignItems: 'center' },
    separator: { flexShrink: 0 },
});
