const NAME = 'session/last_sync';
const minuteOf = (time) => Math.floor(time / 60_000);

// When a vault last synced, for a launch with no network. It is only for show, so a failure is ignored.
export async function openLastSync({ storage }, vaultId) {
    const [storedId, storedTime] = (await storage.getMany([NAME]))[NAME]?.split(' ') ?? [];
    let last = (storedId === vaultId && Number(storedTime)) || null;

    return {
        get: () => last,
        note(time) {
            if (minuteOf(time) !== minuteOf(last))
                storage.setMany({ [NAME]: `${vaultId} ${time}` }).catch(() => {});
            last = time;
        },
    };
}
