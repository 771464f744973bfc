import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLinkCode, writeLinkCode } from '../../session/link_code.js';
import { cleanAddress } from '../../session/server_address.js';
import { keyToPhrase, phraseToKey } from '../../vault/keys/recovery_phrase.js';
import { codec } from '../support/node_parts.js';

// A test vector of BIP-39.
const KEY = new Uint8Array(32).fill(0x7f);
const PHRASE = `${'legal winner thank year wave sausage worth useful '.repeat(2)}legal winner thank year wave sausage worth title`;
const WORDS = PHRASE.split(' ');
const parts = { codec, server: { address: null, allowsPlainHttp: false } };

test('a key is written as its BIP-39 phrase', async () => {
    assert.equal(await keyToPhrase(KEY), PHRASE);
});

test('a phrase is accepted in any case, with any spacing or numbering', async () => {
    for (const text of [
        `  ${PHRASE.toUpperCase()}\n`,
        WORDS.join(',\u00a0\t'),
        WORDS.map((word, index) => `${index + 1}. ${word}`).join('\r\n'),
        WORDS.map((word, index) => `${index + 1}${word}`).join(''),
        WORDS.map((word, index) => `(#${index + 1}) “${word}”`).join(' – '),
    ]) {
        assert.deepEqual(await phraseToKey(text), KEY);
    }
});

test('a phrase that is wrong gets a message that says how', async () => {
    for (const [text, message] of [
        ['', /Enter the 24 words/],
        [PHRASE.replace('sausage', 'sossage'), /Word 6, “sossage”/],
        [WORDS.slice(1).join(' '), /has 24 words, and this has 23/],
        [PHRASE.replace('legal winner', 'winner legal'), /two are swapped/],
    ]) {
        await assert.rejects(phraseToKey(text), message);
    }
});

test('a link code holds the key and the address, and any other code is refused', async () => {
    const code = (address) => writeLinkCode(codec.toBase64(KEY), address);
    assert.deepEqual(await readLinkCode(parts, code('https://notes.example.com')), {
        phrase: PHRASE,
        address: 'https://notes.example.com',
    });
    await assert.rejects(readLinkCode(parts, 'https://example.com/menu'), /isn't a Foldaway code/);
    await assert.rejects(readLinkCode(parts, code('http://notes.example.com')), /Plain HTTP/);
});

test('an address is HTTPS, or plain HTTP on loopback or as the dev entry point gave it', () => {
    assert.equal(cleanAddress(parts, ' Notes.Example.com/sync/ '), 'https://notes.example.com/sync');
    for (const address of ['http://localhost:8080', 'http://127.0.0.1', 'http://[::1]:8080']) {
        assert.equal(cleanAddress(parts, address), address);
    }
    for (const address of [
        'http://example.com',
        'http://localhost.example.com',
        'http://127.0.0.1.example.com',
    ]) {
        assert.throws(() => cleanAddress(parts, address), /Plain HTTP/);
    }
    for (const address of [
        '',
        'two words',
        'ftp://example.com',
        'https://a:b@example.com',
        'a'.repeat(300),
    ]) {
        assert.throws(() => cleanAddress(parts, address), /Enter an address/);
    }

    const development = { server: { address: 'http://laptop.example', allowsPlainHttp: true } };
    assert.equal(cleanAddress(development, 'http://laptop.example/'), 'http://laptop.example');
    assert.throws(() => cleanAddress(development, 'http://other.example'), /Plain HTTP/);
});
