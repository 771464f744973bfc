import { makeTheme } from '../../theme/make_theme.js';
import { computeChecksum } from './checksum.js';

// 39 bytes each, within WatchConnectivity's message size limit.
export const MAX_EVICTED_IDS = 1000;

// Builds the state that the system delivers to the watch even while its app is closed. The watch removes
// `evictedIds` from its cache, and clears the cache when `cacheKey` changes or `appLock` is on.
export function buildApplicationContext({ vaultId, protectedIds, settings }) {
    const context = { appLock: settings.appLock, accent: makeTheme(settings.themeColor, true).colors.accent };
    if (protectedIds.length > MAX_EVICTED_IDS) {
        return { ...context, cacheKey: `${vaultId}/${computeChecksum(protectedIds)}`, evictedIds: [] };
    }
    return { ...context, cacheKey: vaultId, evictedIds: protectedIds };
}
