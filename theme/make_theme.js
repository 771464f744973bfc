import { SURFACES, THEME_COLORS } from './palettes.js';

const NATIVE_FONTS = { regular: 'Inter', bold: 'InterBold', mono: 'JetBrainsMonoBold' };

// For scripts that Inter lacks, a browser needs a fallback family, and a weight to pick that family's bold.
export const WEB_FONTS = {
    regular: 'Inter, system-ui, sans-serif',
    bold: 'InterBold, system-ui, sans-serif',
    mono: 'JetBrainsMonoBold, monospace',
    boldWeight: '700',
};

export function makeTheme(themeColor, dark, fonts = NATIVE_FONTS) {
    const mode = dark ? 'dark' : 'light';
    const accent = (THEME_COLORS[themeColor] ?? THEME_COLORS.blue)[mode];
    const colors = { ...SURFACES[mode], accent, accentSoft: accent + (dark ? '30' : '1F') };
    const regular = { fontFamily: fonts.regular, color: colors.text };
    const bold = { fontFamily: fonts.bold, fontWeight: fonts.boldWeight, color: colors.text };
    return {
        dark,
        colors,
        fonts,
        text: {
            heading: { ...bold, fontSize: 24, lineHeight: 32 },
            title: { ...bold, fontSize: 16, lineHeight: 22 },
            body: { ...regular, fontSize: 16, lineHeight: 26 },
            label: { ...regular, fontSize: 15, lineHeight: 21 },
            small: { ...regular, fontSize: 14, lineHeight: 20 },
            detail: { ...regular, fontSize: 13, lineHeight: 18, color: colors.quiet },
        },
    };
}
