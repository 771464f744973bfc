export const SURFACES = {
    dark: {
        page: '#0A0A0A',
        card: '#1E1E1E',
        selected: '#2C2C2C',
        raised: '#242424',
        edge: '#3A3A3A',
        text: '#E0E0E0',
        quiet: '#9A9A9A',
        danger: '#FF6B66',
        onAccent: '#0A0A0A',
        scrim: '#000000B3',
    },
    light: {
        page: '#FAFAFA',
        card: '#ECECEC',
        selected: '#DEDEDE',
        raised: '#FFFFFF',
        edge: '#D4D4D4',
        text: '#212121',
        quiet: '#5C5C5C',
        danger: '#B71C1C',
        onAccent: '#FFFFFF',
        scrim: '#00000066',
    },
};

export const THEME_COLORS = {
    blue: { label: 'Blue', dark: '#5AAEFF', light: '#0B5FBF' },
    teal: { label: 'Teal', dark: '#3CCFD9', light: '#006B75' },
    green: { label: 'Green', dark: '#6CCB73', light: '#23692A' },
    orange: { label: 'Orange', dark: '#FF9A62', light: '#A33F0B' },
    rose: { label: 'Rose', dark: '#FF86AE', light: '#B31E55' },
    violet: { label: 'Violet', dark: '#B79CFF', light: '#6238C4' },
};
