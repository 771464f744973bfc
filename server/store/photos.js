import { ROW_SIZE } from '../limits.js';
import { lockSpaces } from './spaces.js';

const SIZE = `octet_length(bytes) + ${ROW_SIZE} AS size`;

const resize = (query, space, growth) =>
    query('UPDATE spaces SET size = size + $2 WHERE id = $1', [space, growth]);

export async function readPhoto({ query }, space, id) {
    const [found] = await query(
        `SELECT closed, (SELECT bytes FROM photos WHERE space = $1 AND id = $2) FROM spaces WHERE id = $1`,
        [space, id],
    );
    return found ?? {};
}

// Resolves to {}, {absent}, {closed} or {full}. The bytes come before their record, and have a day
// for it to follow.
export const savePhoto = ({ transaction }, { space, id, bytes, quota }) =>
    transaction(async (query) => {
        const [owner] = await lockSpaces(query, [space]);
        if (!owner) return { absent: true };
        if (owner.closed) return { closed: true };
        const [old] = await query(`SELECT ${SIZE} FROM photos WHERE space = $1 AND id = $2`, [space, id]);
        const growth = bytes.length + ROW_SIZE - (old?.size ?? 0);
        if (growth > 0 && owner.size + growth > quota) return { full: true };
        await query(
            `INSERT INTO photos (space, id, bytes, sweep_at) VALUES ($1, $2, $3, now() + interval '1 day')
             ON CONFLICT (space, id) DO UPDATE SET bytes = excluded.bytes, sweep_at = excluded.sweep_at`,
            [space, id, bytes],
        );
        await resize(query, space, growth);
        return {};
    });

// Gives the size that it freed.
export async function dropPhotos(query, space, ids) {
    const sql = `DELETE FROM photos WHERE space = $1 AND id = ANY($2) RETURNING ${SIZE}`;
    return (await query(sql, [space, ids])).reduce((sum, { size }) => sum + size, 0);
}

// Settles some of the photos whose day is up: kept if a record owns them, or else dropped.
export const sweepPhotos = ({ transaction }, space) =>
    transaction(async (query) => {
        await lockSpaces(query, [space]);
        const settled = await query(
            `UPDATE photos SET sweep_at = NULL WHERE space = $1
                AND id = ANY(ARRAY(SELECT id FROM photos WHERE space = $1 AND sweep_at < now() LIMIT 20))
             RETURNING id, EXISTS (
                SELECT FROM records WHERE space = $1 AND id = photos.id AND NOT purged) AS owned`,
            [space],
        );
        const orphans = settled.filter(({ owned }) => !owned).map(({ id }) => id);
        await resize(query, space, -(await dropPhotos(query, space, orphans)));
    });
