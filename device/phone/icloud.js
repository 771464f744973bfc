import { requireNativeModule } from 'expo';
import * as Keychain from 'react-native-keychain';

const PREFIX = 'foldaway.';
const SYNCED = { cloudSync: true };

// iCloud Keychain. The items are internet credentials, the one kind that the library can list when synced.
export function createICloud() {
    const account = requireNativeModule('CloudAccount');

    return {
        isSignedIn: async () => account.isSignedIn(),
        async readAll() {
            const servers = await Keychain.getAllInternetCredentialServers(SYNCED);
            const items = {};
            for (const server of servers.filter((each) => each.startsWith(PREFIX))) {
                const item = await Keychain.getInternetCredentials(server, SYNCED);
                if (item) items[server.slice(PREFIX.length)] = item.password;
            }
            return items;
        },
        write: (name, value) =>
            Keychain.setInternetCredentials(PREFIX + name, 'Foldaway', value, {
                ...SYNCED,
                accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK,
            }),
    };
}
