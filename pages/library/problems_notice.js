import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useVault, useVaultValue } from '../../components/app_context.js';
import { countOf } from '../../components/count_of.js';
import Notice from '../../components/notice.js';

export default function ProblemsNotice() {
    const vault = useVault();
    const count = useVaultValue((each) => each.problems().length);
    const [dismissed, setDismissed] = useState(0);
    if (count === 0 || count === dismissed) return null;
    const [{ title, message }] = vault.problems();
    const words = [title && `“${title}”:`, message, count > 1 && `(and ${countOf(count - 1, 'other')})`];
    return (
        <Notice
            danger
            message={words.filter(Boolean).join(' ')}
            onDismiss={() => setDismissed(count)}
            style={styles.notice}
        />
    );
}

const styles = StyleSheet.create({ notice: { marginBottom: 12 } });
