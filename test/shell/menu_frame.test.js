import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMenuFrame } from '../../components/dialogs/menu_frame.js';

const PORTRAIT = {
    screen: { width: 390, height: 844, fontScale: 1 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const LANDSCAPE = {
    screen: { width: 844, height: 390, fontScale: 1 },
    insets: { top: 0, bottom: 21, left: 47, right: 47 },
};

test('a menu opens below a header button', () => {
    const anchor = { x: 330, y: 50, width: 44, height: 44 };
    assert.equal(getMenuFrame({ ...PORTRAIT, anchor, itemCount: 5 }).top, 94);
});

test('a menu opens above a button near the bottom', () => {
    const anchor = { x: 310, y: 660, width: 64, height: 64 };
    const { bottom } = getMenuFrame({ ...PORTRAIT, anchor, itemCount: 3 });
    assert.ok(PORTRAIT.screen.height - bottom < anchor.y);
});

test('a menu taller than the screen stays within the safe area', () => {
    const { screen, insets } = LANDSCAPE;
    const frame = getMenuFrame({ screen, insets, anchor: { x: 780, y: 100 }, itemCount: 12 });
    assert.ok(frame.left + frame.width <= screen.width - insets.right);
    assert.ok(frame.bottom >= insets.bottom);
    assert.ok(frame.bottom + frame.maxHeight <= screen.height - insets.top);
});
