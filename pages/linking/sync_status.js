import { StyleSheet, View } from 'react-native';
import { useParts, useSession, useStore, useVaultValue } from '../../components/app_context.js';
import { describeSync } from '../../components/describe_sync.js';
import ErrorText from '../../components/error_text.js';
import IconButton from '../../components/icon_button.js';
import SettingRow from '../../components/setting_row.js';
import Text from '../../components/text.js';
import Progress from './progress.js';
import Troubles from './troubles.js';

function explain({ mode, state }, mayBeCleared) {
    if (mode === 'closed') {
        return 'The key was replaced on another device. Join with the new phrase, and what you wrote here comes along.';
    }
    if (mode === 'cloud_signed_out') return 'Sync starts when this device is signed in to its cloud account.';
    if (mode !== 'on' && mayBeCleared) {
        return 'This browser may clear its storage when space runs low. Turn on sync or save a backup.';
    }
    return state === 'offline'
        ? 'Your changes are saved here, and sync when the server can be reached.'
        : null;
}

export default function SyncStatus() {
    const { durability } = useParts();
    const session = useSession();
    const sync = useStore(session.sync);
    const isStorageKept = useStore(session, (state) => state.isStorageKept);
    const problems = useVaultValue((vault) => vault.problems());
    const { label, icon, tone, lastSynced, waiting } = describeSync(sync);
    const explanation = explain(sync, durability && !isStorageKept);
    const isOn = sync.mode === 'on';
    const isStuck = isOn && (sync.state === 'offline' || sync.state === 'error');

    // If it fails again, the state says so.
    const retry = () => session.sync.now().catch(() => {});

    return (
        <View>
            <View role="status" aria-label="Sync status">
                <SettingRow
                    label={label}
                    icon={icon}
                    iconTone={tone}
                    detail={[waiting, isStuck && lastSynced].filter(Boolean).join(' · ')}
                    value={isStuck ? null : lastSynced}
                >
                    {isStuck && <IconButton icon="refresh" label="Sync now" onPress={retry} />}
                </SettingRow>
            </View>
            {Boolean(explanation) && (
                <Text kind="detail" style={styles.more}>
                    {explanation}
                </Text>
            )}
            {isOn && sync.state === 'error' && <ErrorText style={styles.more}>{sync.error}</ErrorText>}
            {sync.progress && (
                <Progress
                    label={sync.progress.direction === 'up' ? 'Sending' : 'Receiving'}
                    progress={sync.progress}
                    style={styles.more}
                />
            )}
            <Troubles heading="The server refused" troubles={sync.refused} />
            <Troubles heading="Can't be read" troubles={problems} />
        </View>
    );
}

const styles = StyleSheet.create({ more: { marginStart: 36, marginBottom: 8 } });
