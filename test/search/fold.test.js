import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold } from '../../vault/search/fold.js';

const SAME = {
    case: [
        ['Invoice', 'INVOICE'],
        ['Straße', 'STRASSE'],
        ['STRAẞE', 'strasse'],
        ['Işık', 'isik'],
        ['İzmir', 'izmir'],
        ['ΟΔΌΣ', 'οδος'],
        ['ΟΔΌΣ', 'οδοσ'],
        ['ЁЛКА', 'елка'],
        ['ᲡᲐᲮᲚᲘ', 'სახლი'],
    ],
    accents: [
        ['caf\u00e9', 'cafe\u0301'],
        ['Łódź', 'lodz'],
        ['Đà Nẵng', 'da nang'],
        ['Tromsø', 'tromso'],
        ['Ærø', 'aero'],
        ['Cœur', 'coeur'],
        ['Þórður', 'thordur'],
        ['Ħamrun', 'hamrun'],
        ['Gəncə', 'gence'],
        ['Ǿ', 'o'],
        ['за\u0301мок', 'замок'],
        ['ᾠδή', 'ωδη'],
    ],
    'Arabic and Hebrew points and letter forms': [
        ['كِتاب', 'كتاب'],
        ['كتـــاب', 'كتاب'],
        ['أحمد', 'احمد'],
        ['کتاب', 'كتاب'],
        ['ﻻ', 'لا'],
        ['שָׁלוֹם', 'שלום'],
        ['שלום', 'שלומ'],
    ],
    'width and compatibility forms': [
        ['ＡＢＣ１２', 'abc12'],
        ['ｶﾞｲﾄﾞ', 'ガイド'],
        ['ガイド', 'がいど'],
        ['ﬁle', 'file'],
        ['𝐁𝐨𝐥𝐝', 'bold'],
        ['m²', 'm2'],
        ['½', '1/2'],
        ['٤٢ ४२ ๔๒', '42 42 42'],
    ],
    punctuation: [
        ['don’t', "don't"],
        ['don´t', "don't"],
        ['Hawaiʻi', "hawai'i"],
        ['„so“ «so»', '"so" "so"'],
        ['9–5 — −1 ‑', '9-5 - -1 -'],
        ['well…', 'well...'],
    ],
    'spaces and what is never drawn': [
        ['a\u00a0b\u202fc\u3000d', 'a b c d'],
        ['a\nb\tc\r\nd', 'a b c d'],
        ['❤️', '❤'],
        ['hy\u00adphen\u200b\u200f', 'hyphen'],
        ['葛\u{e0100}', '葛'],
    ],
};

for (const [kind, pairs] of Object.entries(SAME)) {
    test(`folding ignores ${kind}`, () => {
        for (const [fancy, plain] of pairs) assert.equal(fold(fancy), fold(plain), fancy);
    });
}

test('marks that make a different letter still count', () => {
    const different = [
        ['が', 'か'],
        ['か\u3099', 'か'],
        ['ﾊﾟ', 'ハ'],
        ['각', '가'],
        ['각'.normalize('NFD'), '가'],
        ['काल', 'कल'],
        ['कुल', 'किल'],
        ['ข้าว', 'ขาว'],
        ['мой', 'мои'],
        ['≠', '='],
    ];
    for (const [text, query] of different) assert.ok(!fold(text).includes(fold(query)), text);
});

test('every character folds like its decomposed, upper and lower forms, and only once', () => {
    for (let point = 0; point <= 0xffff; point++) {
        const character = String.fromCodePoint(point);
        const folded = fold(character);
        const forms = [character.normalize('NFD'), character.toLowerCase(), folded];
        // Upper case writes the Greek iota subscript as a letter of its own.
        if (!forms[0].includes('\u0345')) forms.push(character.toUpperCase());
        for (const form of forms) {
            if (fold(form) !== folded) assert.fail(`U+${point.toString(16)} differs from ${form}`);
        }
    }
});
