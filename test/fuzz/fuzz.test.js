import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startTestServer } from '../support/server.js';
import { runSchedule } from './schedule.js';
import { realServer } from './servers.js';

const runFuzzer = (...args) =>
    promisify(execFile)(process.execPath, [join(import.meta.dirname, 'run.js'), ...args]);

test('seeded schedules converge on the in-memory server', async () => {
    assert.match((await runFuzzer('--seed', '1', '--runs', '30')).stdout, /^30 schedules clean/);
});

test('seeded schedules converge on the real server and PostgreSQL', async (context) => {
    const server = await startTestServer();
    context.after(server.close);
    const adapter = realServer(server);
    for (const seed of [61, 62, 63]) assert.ok((await runSchedule(seed, adapter)).texts > 0);
});

test('a schedule is deterministic for its seed', async () => {
    assert.deepEqual(await runSchedule(64), await runSchedule(64));
});

test('an injected merge fault exits with code 1 and prints the failing seed', async () => {
    await assert.rejects(runFuzzer('--runs', '500', '--plant', 'no_conflict_copy'), {
        code: 1,
        stderr: /Lost: w\d+w[^]*Failed at seed \d+/,
    });
});
