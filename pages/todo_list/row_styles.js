import { StyleSheet } from 'react-native';
import { inBrowser } from '../../components/browser.js';

// Shared by a row, the field that edits it and the card that is dragged, which must all line up.
export const makeRowStyles = (theme) =>
    StyleSheet.create({
        card: {
            minHeight: 56,
            padding: 6,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'flex-start',
            backgroundColor: theme.colors.card,
        },
        control: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
        middle: { flex: 1, minWidth: 0, borderRadius: 8, ...(inBrowser && { cursor: 'text' }) },
        text: { ...theme.text.body, lineHeight: 22, paddingTop: 11, paddingBottom: 11, paddingLeft: 2 },
        done: { color: theme.colors.quiet, textDecorationLine: 'line-through' },
    });

export const tickIcon = (done) => (done ? 'checkbox-marked' : 'checkbox-blank-outline');
