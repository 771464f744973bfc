import { useTheme } from './use_theme.js';

const sheetsByTheme = new WeakMap();

// One sheet for each theme, shared by every instance: a list's rows don't each build their own.
function sheetFor(theme, makeStyles) {
    if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new WeakMap());
    const sheets = sheetsByTheme.get(theme);
    if (!sheets.has(makeStyles)) sheets.set(makeStyles, makeStyles(theme));
    return sheets.get(makeStyles);
}

export const useStyles = (makeStyles) => sheetFor(useTheme(), makeStyles);
