const ERASE_AT_ONCE = { records: 500, photos: 20 };

// Holds the spaces until the transaction ends, so that each one's changes commit in the order of
// their times. Taking them in one order everywhere rules out a deadlock.
export const lockSpaces = (query, ids) =>
    query(
        `SELECT id, last_changed_at AS last, summary, size, closed FROM spaces
         WHERE id = ANY($1) ORDER BY id FOR UPDATE`,
        [ids],
    );

export const createSpace = ({ query }, id) =>
    query('INSERT INTO spaces (id) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id', [id]).then(
        (rows) => rows.length > 0,
    );

// In small steps, each well inside the time limit. The sweep finishes one that was cut short.
export async function emptyClosedSpace({ query }, id) {
    for (const [table, atOnce] of Object.entries(ERASE_AT_ONCE)) {
        const erase = `DELETE FROM ${table} WHERE space = $1
            AND id = ANY(ARRAY(SELECT id FROM ${table} WHERE space = $1 LIMIT ${atOnce})) RETURNING id`;
        const isLeft = `SELECT FROM ${table} WHERE space = $1 LIMIT 1`;
        while ((await query(erase, [id])).length || (await query(isLeft, [id])).length);
    }
    await query('UPDATE spaces SET size = 0, summary = 0, last_changed_at = NULL WHERE id = $1', [id]);
}

export async function eraseSpace(database, id) {
    const [space] = await database.transaction(async (query) => {
        const before = await lockSpaces(query, [id]);
        await query('UPDATE spaces SET closed = true WHERE id = $1', [id]);
        return before;
    });
    if (!space) return { absent: true };
    await emptyClosedSpace(database, id);
    return { closed: space.closed };
}
