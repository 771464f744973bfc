import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildItemUrl, FAVORITES_URL, parseLink, TODO_URL } from '../../extensions/links/links.js';
import { createPendingLink } from '../../extensions/links/pending_link.js';

test('parses the URLs that widgets use', () => {
    assert.deepEqual(parseLink(TODO_URL), { action: 'todo' });
    assert.deepEqual(parseLink(FAVORITES_URL), { action: 'favorites' });
    assert.deepEqual(parseLink(buildItemUrl('ab-12')), { action: 'item', id: 'ab-12' });
});

test('ignores letter case and a trailing slash', () => {
    assert.deepEqual(parseLink('FOLDAWAY://ITEM/AB-12/'), { action: 'item', id: 'ab-12' });
});

test('decodes percent-encoded text exactly', () => {
    const text = 'Łódź & 東京 = 100% "<b>"\n#2 + 😀';
    const link = parseLink(`foldaway://new-note?title=Trip&text=${encodeURIComponent(text)}`);
    assert.deepEqual(link, { action: 'new-note', title: 'Trip', body: text });
});

test('keeps a percent sign that starts no escape sequence', () => {
    assert.deepEqual(parseLink('foldaway://new-todo?text=50%+off'), { action: 'new-todo', text: '50% off' });
});

test('moves an over-long or multi-line title into the body', () => {
    for (const title of ['x'.repeat(201), 'One\nTwo']) {
        const link = parseLink(`foldaway://new-note?title=${encodeURIComponent(title)}&text=Body`);
        assert.deepEqual(link, { action: 'new-note', title: '', body: `${title}\n\nBody` });
    }
});

test('returns null for an unknown URL', () => {
    const urls = [null, '', 'foldaway://', 'foldaway://constructor', 'foldaway://item/a/b', 'https://todo'];
    for (const url of urls) assert.equal(parseLink(url), null, String(url));
});

test('only the most recent valid link is consumed, once', () => {
    const pendingLink = createPendingLink();
    for (const url of [FAVORITES_URL, TODO_URL, 'foldaway://']) pendingLink.setLink(parseLink(url));
    assert.deepEqual(pendingLink.consumeLink(), { action: 'todo' });
    assert.equal(pendingLink.consumeLink(), null);
});
