import { MAX_BATCH_LENGTH, MB } from '../limits.js';
import { grouped } from './grouped.js';
import { dropPhotos } from './photos.js';
import { lockSpaces } from './spaces.js';
import { applyWrites } from './write_rules.js';

const LOAD = `
    SELECT found.* FROM unnest($1::text[], $2::uuid[]) AS wanted (space, id), LATERAL (
        SELECT space, id, type, parent_id AS "parentId", updated_at AS "updatedAt",
            changed_at AS "changedAt", purged, coalesce(octet_length(cipher), 0) AS size
        FROM records WHERE space = wanted.space AND id = wanted.id LIMIT 1
    ) AS found`;

// All the ciphertext travels as one binary value, $2, which each row takes its part of.
const SAVE = `
    WITH saved AS (
        INSERT INTO records (space, id, type, parent_id, updated_at, deleted_at, changed_at, purged, cipher)
        SELECT space, id, type, "parentId", "updatedAt", "deletedAt", "changedAt", purged,
            CASE WHEN "keepsCipher"
                THEN (SELECT cipher FROM records WHERE space = given.space AND id = given.id)
                ELSE substring($2::bytea FROM start FOR size) END
        FROM json_to_recordset($1) AS given (
            space text, id uuid, type text, "parentId" uuid, "updatedAt" bigint, "deletedAt" bigint,
            "changedAt" bigint, purged boolean, "keepsCipher" boolean, start integer, size integer)
        ON CONFLICT (space, id) DO UPDATE SET
            type = excluded.type, parent_id = excluded.parent_id, updated_at = excluded.updated_at,
            deleted_at = excluded.deleted_at, changed_at = excluded.changed_at,
            purged = excluded.purged, cipher = excluded.cipher
    )
    INSERT INTO spaces (id, last_changed_at, summary, size)
    SELECT * FROM json_to_recordset($3) AS given (id text, last bigint, summary numeric, size bigint)
    ON CONFLICT (id) DO UPDATE SET
        last_changed_at = excluded.last_changed_at, summary = excluded.summary, size = excluded.size`;

async function loadSpaces(query, requests) {
    const ids = requests.map(({ space }) => space);
    const spaces = new Map();
    for (const { id, last, summary, size, closed } of await lockSpaces(query, ids)) {
        const [records, changed] = [new Map(), new Set()];
        spaces.set(id, { id, last, summary: BigInt(summary), size, closed, records, changed });
    }
    const wanted = [
        requests.flatMap(({ space, writes }) => writes.map(() => space)),
        requests.flatMap(({ writes }) => writes.map(({ id }) => id)),
    ];
    for (const record of await query(LOAD, wanted)) spaces.get(record.space)?.records.set(record.id, record);
    return spaces;
}

async function saveSpaces(query, spaces) {
    const rows = [];
    const ciphers = [];
    let start = 1;
    for (const space of spaces) {
        const purgedIds = [];
        for (const id of space.changed) {
            const { type, parentId, updatedAt, deletedAt, changedAt, purged, size, cipher } =
                space.records.get(id);
            const keepsCipher = cipher === undefined;
            rows.push({
                space: space.id,
                id,
                type,
                parentId,
                updatedAt,
                deletedAt,
                changedAt,
                purged,
                keepsCipher,
                start: cipher && start,
                size,
            });
            if (purged) purgedIds.push(id);
            if (!cipher) continue;
            ciphers.push(cipher);
            start += cipher.length;
        }
        if (purgedIds.length) space.size -= await dropPhotos(query, space.id, purgedIds);
    }
    const totals = spaces.map(({ id, last, summary, size }) => ({ id, last, summary: `${summary}`, size }));
    await query(SAVE, [JSON.stringify(rows), Buffer.concat(ciphers), JSON.stringify(totals)]);
}

const weigh = ({ writes }) =>
    writes.reduce(
        (sum, { cipher }) => sum + (cipher?.length ?? 0) / MB,
        (writes.length + 1) / MAX_BATCH_LENGTH,
    );

// Gives write({space, writes}), which resolves after the commit to {outcomes}, {absent} or {closed}.
export function createWriter(database, { quota }) {
    async function writeGroup(query, requests) {
        const spaces = await loadSpaces(query, requests);
        const now = Date.now();
        const results = requests.map((request) => {
            const space = spaces.get(request.space);
            if (!space) return { absent: true };
            if (space.closed) return { closed: true };
            return { outcomes: applyWrites(space, request.writes, { now, quota }) };
        });
        const changed = [...spaces.values()].filter((space) => space.changed.size);
        if (changed.length) await saveSpaces(query, changed);
        return results;
    }

    const work = (requests) => database.transaction((query) => writeGroup(query, requests));
    return grouped(work, weigh);
}
