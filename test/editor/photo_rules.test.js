import assert from 'node:assert/strict';
import { test } from 'node:test';
import { imageMeta } from 'image-meta';
import UPNG from 'upng-js';
import { hasTransparency, overWhite } from '../../device/phone/transparency.js';
import { checkFileSize, preparePhoto, storedSize } from '../../device/photo_rules.js';

const HEIGHT = 40;
const stripes = (...pixels) => {
    const rgba = new Uint8Array(Array(HEIGHT).fill(pixels).flat(2));
    return new Uint8Array(UPNG.encode([rgba.buffer], pixels.length, HEIGHT, 0));
};
const neverDecode = () => assert.fail('decoded');

test('a photo shrinks to 2048 on its long edge and is never enlarged', () => {
    assert.deepEqual(storedSize({ width: 3000, height: 4000 }), { width: 1536, height: 2048 });
    assert.deepEqual(storedSize({ width: 640, height: 480 }), { width: 640, height: 480 });
    assert.deepEqual(storedSize({ width: 10_000, height: 1 }), { width: 2048, height: 1 });
});

test('a photo past either limit is refused before it is decoded', async () => {
    assert.throws(() => checkFileSize({ name: 'big.jpg', size: 101 * 1024 * 1024 }), /up to 100 MB/);

    const bytes = stripes([0, 0, 0, 255]);
    const header = new DataView(bytes.buffer);
    header.setUint32(16, 20_000);
    header.setUint32(20, 20_000);
    await assert.rejects(preparePhoto({ bytes, name: 'vast.png' }, neverDecode), /up to 250 megapixels/);
});

test('an empty file and a text file are not photos', async () => {
    for (const bytes of [new Uint8Array(), new TextEncoder().encode('Dear diary')]) {
        await assert.rejects(preparePhoto({ bytes, name: 'a.jpg' }, neverDecode), { code: 'not_a_photo' });
    }
});

test('on phones, transparency is found and blended over white', () => {
    assert.equal(hasTransparency(stripes([9, 9, 9, 255])), false);

    const png = stripes([0, 0, 0, 0], [255, 0, 0, 255], [0, 0, 0, 128]);
    assert.equal(hasTransparency(png), true);
    const bitmap = overWhite(png);
    assert.deepEqual(imageMeta(bitmap), { type: 'bmp', width: 3, height: HEIGHT });
    assert.deepEqual([...bitmap.subarray(54, 63)], [255, 255, 255, 0, 0, 255, 127, 127, 127]);
});
