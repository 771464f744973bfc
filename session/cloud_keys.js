// What the synced keychain holds. Each fact is an item of its own, so that two devices never write one item
// at once: `key.<vault id>` (never overwritten), `superseded.<vault id>` and `address.<vault id>`.

function parseKey(text) {
    try {
        const { key, createdAt } = JSON.parse(text);
        return typeof key === 'string' && Number.isFinite(createdAt) ? { key, createdAt } : null;
    } catch {
        return null;
    }
}

// Oldest first.
export async function readCloudKeys(cloud) {
    const items = await cloud.readAll();
    return Object.keys(items)
        .filter((name) => name.startsWith('key.'))
        .map((name) => name.slice('key.'.length))
        .map((vaultId) => ({
            vaultId,
            ...parseKey(items[`key.${vaultId}`]),
            address: items[`address.${vaultId}`] ?? null,
            isSuperseded: `superseded.${vaultId}` in items,
        }))
        .filter(({ key }) => key)
        .sort((a, b) => a.createdAt - b.createdAt || (a.vaultId < b.vaultId ? -1 : 1));
}

export const keyToJoin = (cloudKeys, barred = []) =>
    cloudKeys.find(({ vaultId, isSuperseded }) => !isSuperseded && !barred.includes(vaultId)) ?? null;

export const publishAddress = (cloud, vaultId, address) => cloud.write(`address.${vaultId}`, address);

// Adds what is missing, and gives the keys as they then are. The old key is marked last, so that other
// devices always have one to join.
export async function publishRing(cloud, { vaultId, keys, createdAt, address, supersedes }) {
    const cloudKeys = await readCloudKeys(cloud);
    const find = (id) => cloudKeys.find((each) => each.vaultId === id);
    const needsAddress = address && !find(vaultId)?.address;
    const needsKey = !find(vaultId);
    const needsMark = find(supersedes)?.isSuperseded === false;

    if (needsAddress) await publishAddress(cloud, vaultId, address);
    if (needsKey) await cloud.write(`key.${vaultId}`, JSON.stringify({ key: keys.current, createdAt }));
    if (needsMark) await cloud.write(`superseded.${supersedes}`, vaultId);
    return needsAddress || needsKey || needsMark ? readCloudKeys(cloud) : cloudKeys;
}
