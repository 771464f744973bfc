import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVault, useVaultValue } from '../../components/app_context.js';
import { useGo } from '../../components/use_go.js';
import { PADDED_COLUMN } from '../editor/column.js';
import AddField from './add_field.js';
import ListTitle from './list_title.js';
import ListToolbar from './list_toolbar.js';
import { newItems } from './new_items.js';
import TodoRows from './todo_rows.js';

export default function OpenList({ id, at }) {
    const vault = useVault();
    const go = useGo();
    const [adding] = useState(() => newItems(vault, id));
    const secret = useVaultValue(() => vault.entry(id)?.isProtected);

    // Leaving adds what was typed. A lock only parks it, for the user to finish afterwards.
    useEffect(
        () => () => void (go.getState().itemId === id ? adding.flush() : adding.submit()),
        [adding, go, id],
    );

    return (
        <View style={styles.fill}>
            <ListToolbar id={id} />
            <View style={styles.top}>
                <ListTitle id={id} secret={secret} />
                <AddField listId={id} adding={adding} secret={secret} />
            </View>
            <TodoRows listId={id} at={at} adding={adding} secret={secret} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    top: { ...PADDED_COLUMN, paddingTop: 8, paddingBottom: 12, gap: 10 },
});
