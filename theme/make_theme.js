import { SURFACES, THEME_COLORS } from './palettes.js';

const fonts = { regular: 'Inter', bold: 'InterBold', mono: 'JetBrainsMonoBold' };

export function makeTheme(themeColor, dark) {
    const mode = dark ? 'dark' : 'light';
    const accent = (THEME_COLORS[themeColor] ?? THEME_COLORS.blue)[mode];
    const colors = { ...SURFACES[mode], accent, accentSoft: accent + (dark ? '30' : '1F') };
    const face = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
        fontFamily,
        fontSize,
        lineHeight,
        color,
    });
    return {
        dark,
        colors,
        fonts,
        text: {
            heading: face(fonts.bold, 24, 32),
            title: face(fonts.bold, 16, 22),
            body: face(fonts.regular, 16, 26),
            label: face(fonts.regular, 15, 21),
            small: face(fonts.regular, 14, 20),
            detail: face(fonts.regular, 13, 18, colors.quiet),
        },
    };
}
