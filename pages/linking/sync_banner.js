import { StyleSheet } from 'react-native';
import { useParts, useSession, useSettings, useStore, useVaultValue } from '../../components/app_context.js';
import Notice from '../../components/notice.js';
import { useGo } from '../../components/use_go.js';
import { useLinking } from './use_linking.js';

// The most pressing thing to know about where the notes are kept. A banner with a name can be dismissed.
export default function SyncBanner() {
    const { durability } = useParts();
    const { sync, settings } = useSession();
    const go = useGo();
    const linking = useLinking();
    const mode = useStore(sync, (state) => state.mode);
    const hasOffer = useStore(sync, (state) => state.hasOffer);
    const isPhraseNew = useStore(sync, (state) => state.isPhraseNew);
    const isEmpty = useVaultValue((vault) => vault.isEmpty());
    const dismissed = useSettings((all) => all.dismissedBanners) ?? [];

    const toPage = (label, page) => ({ label, onPress: () => go.page(page) });
    const turnOn = {
        label: mode === 'no_server' ? 'Connect a server' : 'Turn on sync',
        onPress: linking.turnOn,
    };

    function describeMode() {
        if (hasOffer) {
            return {
                name: mode === 'closed' ? null : 'offer',
                icon: 'cloud-download-outline',
                message: 'Your other devices use a different library',
                actions: [{ label: 'Join them', onPress: linking.joinOffer }],
            };
        }
        if (mode === 'closed') {
            return {
                danger: true,
                icon: 'cloud-alert-outline',
                message: 'The key was replaced on another device. Your notes are safe here.',
                actions: [toPage('Link again', 'Join')],
            };
        }
        if (isPhraseNew) {
            return {
                icon: 'key-outline',
                message: 'The key was replaced. Your old recovery phrase no longer works.',
                actions: [toPage('Save the new phrase', 'NewPhrase')],
            };
        }
        if (mode === 'on') return null;
        const icon = 'cloud-off-outline';
        if (mode === 'cloud_signed_out') {
            return { name: 'sign_in', icon, message: "Sign in to your device's cloud account to sync" };
        }
        if (durability && !isEmpty) {
            return {
                name: 'only_copy',
                icon,
                message: 'This browser holds the only copy of your notes',
                actions: [turnOn, toPage('Save a backup', 'Transfer')],
            };
        }
        return { name: 'local', icon, message: 'Your notes stay on this device', actions: [turnOn] };
    }

    const banner = describeMode();
    if (!banner || dismissed.includes(banner.name)) return null;

    const { name, ...notice } = banner;
    const dismiss = () => settings.set({ dismissedBanners: [...dismissed, name] });
    return <Notice {...notice} onDismiss={name ? dismiss : undefined} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginBottom: 12 } });
