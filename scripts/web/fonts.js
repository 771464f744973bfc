import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { filesIn } from '../files.js';

const require = createRequire(import.meta.url);
const readFont = (name) => readFileSync(require.resolve(name));

const ICONS = '@react-native-vector-icons/material-design-icons';
const TEXT_FONTS = {
    Inter: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    InterBold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
    JetBrainsMonoBold: '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf',
};

// Latin-1, punctuation, the euro and arrows: the app's own words, and most Western text.
const COMMON_RANGES = [
    [0x20, 0xff],
    [0x2000, 0x206f],
    [0x20ac, 0x20ac],
    [0x2190, 0x2193],
];
const COMMON_CODES = COMMON_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);
const COMMON_CSS_RANGE = COMMON_RANGES.map((ends) => `U+${ends.map((end) => end.toString(16)).join('-')}`);
const LICENSE_NAME_IDS = [13, 14];

const subset = (font, codes) =>
    subsetFont(font, String.fromCodePoint(...codes), {
        targetFormat: 'woff2',
        preserveNameIds: LICENSE_NAME_IDS,
    });

// Every string in the bundles that names an icon, apart from the keys of the table of all icons.
function usedIconCodes(dist) {
    const codes = new Map(Object.entries(require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`)));
    return filesIn(dist, /\.js$/)
        .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=["'`])[a-z0-9-]+(?=["'`](?!:9\d\d))/g))
        .map((name) => codes.get(name))
        .filter(Boolean);
}

// Each text font is declared twice: whole, then as a small subset for common characters. A browser tries
// the later one first, and fetches the whole font only for text that needs it, such as Greek or Polish.
export async function addFonts(dist) {
    const faces = [];
    const preloads = [];
    mkdirSync(path.join(dist, 'fonts'));

    function add(family, bytes, format, rules) {
        const address = `/fonts/${family}-${createHash('md5').update(bytes).digest('hex')}.${format}`;
        writeFileSync(path.join(dist, address), bytes);
        faces.push(`@font-face { font-family: ${family}; src: url(${address}); ${rules} }`);
        if (format === 'woff2') preloads.push(`<link rel="preload" as="font" href="${address}" crossorigin>`);
    }

    for (const [family, name] of Object.entries(TEXT_FONTS)) {
        const font = readFont(name);
        const common = await subset(font, COMMON_CODES);
        add(family, font, 'ttf', 'font-display: swap');
        add(family, common, 'woff2', `font-display: swap; unicode-range: ${COMMON_CSS_RANGE}`);
    }

    const icons = await subset(
        readFont(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
        new Set(usedIconCodes(dist)),
    );
    add('MaterialDesignIcons', icons, 'woff2', 'font-display: block');
    // Metro's copy of the whole icon font, which the page never asks for.
    filesIn(path.join(dist, 'assets'), /\.ttf$/).forEach((file) => rmSync(file));

    const page = path.join(dist, 'index.html');
    const head = [...preloads, '<style>', ...faces, '</style>', '</head>'].join('\n');
    writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', head));
}
