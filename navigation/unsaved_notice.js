import { useVaultValue } from '../components/app_context.js';
import Notice from '../components/notice.js';
import { useGo, usePlace } from '../components/use_go.js';

// Stays for as long as a closed note's text is only in memory. An open note shows its own error.
export default function UnsavedNotice({ style }) {
    const go = useGo();
    const openId = usePlace((place) => place.itemId);
    const stranded = useVaultValue((vault) => vault.strandedDrafts().find(({ id }) => id !== openId));
    if (!stranded) return null;
    return (
        <Notice
            danger
            message={`A note that you closed isn't saved yet. ${stranded.error ?? ''}`}
            actions={[{ label: 'Open', onPress: () => go.item(stranded.id) }]}
            style={style}
        />
    );
}
