import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, runSql } from '../../dev/database.js';

// An empty database that nothing else uses. `query` gives rows.
export async function createTestDatabase() {
    const name = `foldaway_test_${randomBytes(6).toString('hex')}`;
    const url = await ensureDatabase(name);
    return { url, query: (text, values) => runSql(url, text, values), drop: () => dropDatabase(name) };
}
