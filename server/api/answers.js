export const toIso = (time) => (time === null ? null : new Date(time).toISOString());

export const showRecord = (record) => ({
    id: record.id,
    type: record.type,
    parentId: record.parentId,
    updatedAt: toIso(record.updatedAt),
    deletedAt: toIso(record.deletedAt),
    purged: record.purged,
    cipher: record.cipher?.toString('base64') ?? null,
    changedAt: toIso(record.changedAt),
});

export function showPage({ records, last, summary }) {
    const until = records.at(-1)?.changedAt ?? last;
    const more = until < last;
    return {
        records: records.map(showRecord),
        until: toIso(until),
        more,
        summary: more ? undefined : summary,
        now: toIso(Date.now()),
    };
}
