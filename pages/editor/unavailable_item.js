import { StyleSheet, View } from 'react-native';
import { useVault, useVaultValue } from '../../components/app_context.js';
import Button from '../../components/button.js';
import { TYPE_NAMES } from '../../components/describe_entry.js';
import EmptyState from '../../components/empty_state.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import LockedItem from '../lock/locked_item.js';
import ItemHeader from './item_header.js';

// Stands in for a note or list that is loading, locked, gone or damaged.
export default function UnavailableItem({ id, type, status }) {
    const vault = useVault();
    const dialogs = useDialogs();
    const go = useGo();
    const isDeleted = useVaultValue(() => Boolean(vault.entry(id)?.deleted));
    const name = TYPE_NAMES[type];
    return (
        <View style={styles.fill}>
            <ItemHeader />
            {status === 'locked' && <LockedItem id={id} />}
            {status === 'gone' && isDeleted && (
                <EmptyState icon="trash-can-outline" message={`This ${name} is in Recently deleted`}>
                    <Button label="Restore" onPress={() => dialogs.attempt(() => vault.restore([id]))} />
                </EmptyState>
            )}
            {status === 'gone' && !isDeleted && (
                <EmptyState
                    icon="file-question-outline"
                    message={`This ${name} isn't here`}
                    detail="It was deleted for good, or hasn't synced to this device yet."
                />
            )}
            {status === 'damaged' && (
                <EmptyState
                    icon="file-alert-outline"
                    message={`This ${name} can't be read on this device`}
                    detail="Its stored copy is damaged. Sync fetches it again if the server has it, or you can go back to an earlier version."
                >
                    <Button kind="secondary" label="History" onPress={() => go.page('History', { id })} />
                </EmptyState>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
