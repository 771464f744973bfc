// A space's summary is a sum, so that either side can keep it current one record at a time.
export const EMPTY_SUMMARY = '0';

const term = (id, changedAt) => (changedAt ? (BigInt(`0x${id.slice(-12)}`) + 1n) * BigInt(changedAt) : 0n);

// Times are in milliseconds, and 0 or null where there is no record.
export function updateSummary(summary, id, changedAtBefore, changedAtNow) {
    return BigInt.asUintN(
        64,
        BigInt(summary) - term(id, changedAtBefore) + term(id, changedAtNow),
    ).toString();
}
