import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeTheme } from '../../theme/make_theme.js';
import { THEME_COLORS } from '../../theme/palettes.js';

function luminance(hex) {
    const [r, g, b] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test('every text color reaches 4.5:1 on every surface, in every theme', () => {
    const pairs = [
        ...['text', 'quiet', 'danger', 'accent'].flatMap((ink) =>
            ['page', 'card', 'selected'].map((ground) => [ink, ground]),
        ),
        ['onAccent', 'accent'],
        ['onAccent', 'danger'],
    ];
    for (const name of Object.keys(THEME_COLORS)) {
        for (const dark of [true, false]) {
            const { colors } = makeTheme(name, dark);
            const faint = pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5);
            assert.deepEqual(faint, [], `${name}, ${dark ? 'dark' : 'light'}`);
        }
    }
});

test('a theme color that this version does not know falls back to blue', () => {
    assert.deepEqual(makeTheme('mauve', true), makeTheme('blue', true));
});
