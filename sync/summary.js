// A space's summary is a sum, so that either side can keep it current one record at a time.
export const EMPTY_SUMMARY = '0';

const term = (id, changedAt) => (changedAt ? (BigInt(`0x${id.slice(-12)}`) + 1n) * BigInt(changedAt) : 0n);
const toSummary = (sum) => BigInt.asUintN(64, sum).toString();

// Times are in milliseconds, and 0 or null where there is no record.
export const updateSummary = (summary, id, changedAtBefore, changedAtNow) =>
    toSummary(BigInt(summary) - term(id, changedAtBefore) + term(id, changedAtNow));

// The summary that the server should report, going by what this device has had from it.
export function trackSummary(replica) {
    let sum = null;

    replica.subscribe(({ changes, isReload }) => {
        if (isReload) sum = null;
        for (const { before, row } of sum === null ? [] : changes) {
            if (before?.base !== row.base) sum += term(row.id, row.base) - term(row.id, before?.base);
        }
    });

    return () => {
        sum ??= [...replica.rows().values()].reduce((total, { id, base }) => total + term(id, base), 0n);
        const unreadable = Object.entries(replica.unreadable());
        return toSummary(unreadable.reduce((total, [id, changedAt]) => total + term(id, changedAt), sum));
    };
}
