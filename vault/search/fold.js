// Folding turns every form of a letter or punctuation mark into the one that a plain keyboard types.

// Low surrogates, and whatever may join the character before it into one letter: the breve of й, Indic and
// Myanmar vowel signs, Hangul vowels and finals, and kana voicing marks.
const JOINING =
    '\\udc00-\\udfff\\u0306\\u0338\\u093c\\u09be\\u09d7\\u0b3e\\u0b56\\u0b57\\u0bbe\\u0bd7\\u0c56\\u0cc2\\u0cd5' +
    '\\u0cd6\\u0d3e\\u0d57\\u0dca\\u0dcf\\u0ddf\\u102e\\u1161-\\u11c2\\u1b35\\u3099\\u309a\\uff9e\\uff9f';

// ASCII and the commonest letters that need lower case at most. Passing over the latter only saves time.
const PLAIN = ' -~А-яα-ρσ-ω\\u062a-\\u063a\\u0641-\\u0648\\u0905-\\u0939\\u0e01-\\u0e32ぁ-ゖ一-鿿가-힣';

const PLAIN_RUN = new RegExp(`[${PLAIN}]*(?![${JOINING}])|`, 'y');
const LETTER = new RegExp(`[^][${JOINING}]{0,4}`, 'y');

// Accents, Hebrew, Arabic and Syriac points, the Arabic stretch, and what is never drawn. The slash of ≠ stays.
const IGNORED = new RegExp(
    '[\\u0300-\\u0337\\u0339-\\u036f\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\u20d0-\\u20ff\\ufe20-\\ufe2f\\u0640\\r]' +
        '|(?=[\\u0400-\\u074f\\u0870-\\u08ff])\\p{M}|\\p{Default_Ignorable_Code_Point}',
    'gu',
);

// Unicode does not decompose these. Each is listed in lower case, under what it folds to.
const OTHER_FORMS = {
    ' ': '\t\n\v\f\u0085\u1680\u2028\u2029',
    "'": '‘’‚‛‹›′‵´ʹʻʼʽʾʿ׳ꞌ\u1ffd',
    '"': '“”„‟«»″‶ʺ״〝〞〟',
    '-': '‐‒–—―−⁃־֊⸺⸻',
    '/': '⁄∕',
    ',': '،、',
    '.': '۔。',
    ';': '؛',
    '?': '؟',
    '~': '〜',
    a: 'ɑⱥ',
    ae: 'æ',
    b: 'ƀɓ',
    c: 'ƈȼ',
    d: 'đðɖɗ',
    e: 'əǝɛɇ',
    f: 'ƒ',
    g: 'ǥɠɡ',
    h: 'ħɦ',
    i: 'ɨɩ',
    j: 'ȷɉ',
    k: 'ƙ',
    l: 'łƚɫ',
    n: 'ŋɲ',
    o: 'øɔɵ',
    oe: 'œ',
    p: 'ƥ',
    r: 'ɍɽ',
    t: 'ŧƭʈ',
    th: 'þ',
    u: 'ʉʊ',
    v: 'ʋ',
    y: 'ƴɏ',
    z: 'ƶȥ',
    г: 'ґ',
    כ: 'ך',
    מ: 'ם',
    נ: 'ן',
    פ: 'ף',
    צ: 'ץ',
    ا: 'ٱ',
    ك: 'ک',
    ه: 'ةە',
    ي: 'ىی',
};
const PLAIN_FORM = new Map(
    Object.entries(OTHER_FORMS).flatMap(([plain, forms]) => Array.from(forms, (form) => [form, plain])),
);

const DIGIT = /\p{Nd}/u;
const KATAKANA = /[ァ-ヶ]/;
const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

// Unicode keeps each script's digits together, from 0 to 9.
function digitValue(digit) {
    let below = 0;
    while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - below - 1))) below++;
    return String(below % 10);
}

function plainForm(character) {
    if (DIGIT.test(character)) return digitValue(character);
    if (KATAKANA.test(character)) return String.fromCharCode(character.charCodeAt(0) + KATAKANA_TO_HIRAGANA);
    // The trip through upper case turns ß into ss, ς into σ and ı into i.
    const lower = character.toLowerCase().toUpperCase().toLowerCase();
    return PLAIN_FORM.get(lower) ?? lower;
}

function foldNewLetter(letter) {
    const bare = letter
        .normalize('NFKD')
        .replace(/[иИ]\u0306/, 'й')
        .replace(IGNORED, '');
    return Array.from(bare, plainForm).join('').normalize('NFC');
}

const foldedLetters = new Map(PLAIN_FORM);

function foldLetter(letter) {
    let folded = foldedLetters.get(letter);
    if (folded === undefined) {
        folded = foldNewLetter(letter);
        foldedLetters.set(letter, folded);
    }
    return folded;
}

function endOf(pattern, text, start) {
    pattern.lastIndex = start;
    pattern.test(text);
    return pattern.lastIndex;
}

// `onResize` hears of each letter that does not fold from one code unit to one, with its place in both texts.
export function foldTraced(text, onResize) {
    let folded = '';
    let end = 0;
    for (;;) {
        const start = endOf(PLAIN_RUN, text, end);
        folded += text.slice(end, start);
        if (start === text.length) return folded.toLowerCase();

        end = endOf(LETTER, text, start);
        const letter = foldLetter(text.slice(start, end));
        if (onResize && (letter.length !== 1 || end - start !== 1)) {
            onResize({ start, end, foldedStart: folded.length, foldedEnd: folded.length + letter.length });
        }
        folded += letter;
    }
}

export function fold(text) {
    return foldTraced(text, null);
}
