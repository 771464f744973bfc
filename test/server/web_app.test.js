import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { startTestServer } from '../support/server.js';
import { userOf } from './calls.js';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
const folder = await mkdtemp(join(tmpdir(), 'foldaway-web-'));
await mkdir(join(folder, 'dist/fonts'), { recursive: true });
await writeFile(join(folder, 'outside.txt'), 'outside');
for (const [name, text] of Object.entries({
    'index.html': 'page',
    [SCRIPT]: 'script',
    'sw.js': 'worker',
    '.env': 'hidden',
})) {
    await writeFile(join(folder, 'dist', name), text);
    if (name !== 'sw.js') await writeFile(join(folder, 'dist', `${name}.br`), brotliCompressSync(text));
}
const server = await startTestServer({ WEB_DIR: join(folder, 'dist') });
after(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

const get = (path, headers) =>
    userOf(server).call('GET', path, { headers: { 'accept-encoding': 'gzip, br', ...headers } });

test('a file named by its content is sent as Brotli and cached for good', async () => {
    const { headers, body } = await get(`/${SCRIPT}`);
    assert.deepEqual([body, headers['content-encoding']], ['script', 'br']);
    assert.match(headers['content-type'], /javascript/);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers.vary, /accept-encoding/i);
    const plain = await get(`/${SCRIPT}`, { 'accept-encoding': 'identity' });
    assert.deepEqual([plain.body, plain.headers['content-encoding']], ['script', undefined]);
});

test('other files are checked again at each use', async () => {
    const { headers, body } = await get('/sw.js');
    assert.deepEqual([body, headers['cache-control']], ['worker', 'no-cache']);
    assert.ok(headers.etag);
});

test("every address of the app gets its page, under a policy that runs only the app's scripts", async () => {
    for (const path of ['/', '/index.html', '/note/0b0e8f0c-7c1e-4b8e-9d53-0c8a2f1d6e11?at=1']) {
        const { status, headers, body } = await get(path, { accept: 'text/html' });
        assert.deepEqual([status, body, headers['cache-control']], [200, 'page', 'no-cache']);
        const policy = headers['content-security-policy'].split(';');
        for (const rule of [
            "default-src 'none'",
            "script-src 'self' 'wasm-unsafe-eval'",
            "connect-src 'self' blob: data:",
            "frame-ancestors 'none'",
        ]) {
            assert.ok(policy.includes(rule), `${path} lacks ${rule}`);
        }
    }
});

test('a missing or hidden file, or one outside the folder, gets a 4xx', async () => {
    const paths = [
        '/gone-0123456789abcdef.js',
        '/.env',
        '/fonts/',
        '/..%2foutside.txt',
        '/%00',
        '/sw.js/x',
        `/${'x'.repeat(5000)}`,
    ];
    for (const path of paths) {
        const { status, body } = await get(path);
        assert.ok(status >= 400 && status < 500 && body.message, `${path.slice(0, 30)} got ${status}`);
    }
});
