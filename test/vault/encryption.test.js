import assert from 'node:assert/strict';
import { createDecipheriv, hkdfSync } from 'node:crypto';
import { test } from 'node:test';
import { createSealer } from '../../vault/keys/sealer.js';
import { deriveKeys } from '../../vault/keys/vault_keys.js';
import { createNodeParts } from '../support/node_parts.js';

const vaultKey = new Uint8Array(32).fill(9);
const keys = await deriveKeys(createNodeParts(), vaultKey);
const sealer = createSealer(createNodeParts(), keys.sealingKey);

const deriveSubkey = (info) => Buffer.from(hkdfSync('sha256', vaultKey, 'foldaway', info, 32));

test('node:crypto decrypts a value by the documented format', async () => {
    const ciphertext = Buffer.from(await sealer.sealJson('record/note/1', { a: 'é' }), 'base64');
    const decipher = createDecipheriv('aes-256-gcm', deriveSubkey('seal'), ciphertext.subarray(1, 13));
    decipher.setAAD(Buffer.from('1/record/note/1')).setAuthTag(ciphertext.subarray(-16));
    const padded = Buffer.concat([decipher.update(ciphertext.subarray(13, -16)), decipher.final()]);
    assert.equal(padded.subarray(4, 4 + padded.readUInt32BE()).toString(), '{"a":"é"}');
});

test('the server token is the documented HKDF output', () => {
    assert.equal(keys.token, deriveSubkey('token').toString('base64url'));
});

test('a value decrypts only under the label that it was encrypted with', async () => {
    const ciphertext = await sealer.sealBytes('label', Uint8Array.of(1, 2));
    assert.deepEqual([...(await sealer.openBytes('label', ciphertext))], [1, 2]);
    assert.equal(await sealer.openBytes('other label', ciphertext), null);
});

test('a flipped bit in the version, nonce, ciphertext or tag fails decryption', async () => {
    const ciphertext = await sealer.sealBytes('label', Uint8Array.of(1, 2));
    for (const index of [0, 5, 20, ciphertext.length - 1]) {
        assert.equal(await sealer.openBytes('label', ciphertext.with(index, ciphertext[index] ^ 1)), null);
    }
});

test('text that is not base64 fails decryption without throwing', async () => {
    assert.equal(await sealer.open('label', 'not base64 at all!'), null);
});

test('equal plaintexts give different ciphertexts', async () => {
    assert.notEqual(await sealer.sealJson('label', '1234'), await sealer.sealJson('label', '1234'));
});

test('padding hides the length of short plaintexts', async () => {
    const short = await sealer.sealJson('label', '1234');
    const long = await sealer.sealJson('label', 'x'.repeat(400));
    assert.equal(short.length, long.length);
});
