import { countOf } from '../../components/count_of.js';

const MAX_LISTED_TITLES = 10;

const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

// Intl.ListFormat is not available in Hermes.
function formatList(phrases) {
    if (phrases.length < 2) return phrases.join('');
    return `${phrases.slice(0, -1).join(', ')} and ${phrases[phrases.length - 1]}`;
}

function describeCounts({ notes, lists, folders, photos }) {
    const phrases = [
        notes && countOf(notes, 'note'),
        lists && countOf(lists, 'to-do list'),
        folders && countOf(folders, 'folder'),
        photos && countOf(photos, 'photo'),
    ];
    return formatList(phrases.filter(Boolean));
}

function formatTitles(titles) {
    const phrases = titles.slice(0, MAX_LISTED_TITLES).map((title) => `“${title}”`);
    if (titles.length > MAX_LISTED_TITLES) phrases.push(`${titles.length - MAX_LISTED_TITLES} more`);
    return formatList(phrases);
}

const describeOmissions = ({ pendingPhotoCount, corruptTitles }) =>
    joinSentences(
        pendingPhotoCount > 0 &&
            `${countOf(pendingPhotoCount, 'photo is', 'photos are')} still downloading, and not in it.`,
        corruptTitles.length > 0 && `Left out because damaged: ${formatTitles(corruptTitles)}.`,
    );

export function describeProgress({ completed, total, unit }) {
    if (!completed) return 'Working…';
    if (!unit) return `${Math.min(Math.round((completed / total) * 100), 100)}%`;
    if (!total) return `${countOf(completed, unit)} so far`;
    return `${completed.toLocaleString('en')} of ${countOf(total, unit)}`;
}

export const describeExport = (result) =>
    joinSentences(
        `Exported ${describeCounts(result.counts) || 'an empty library'} to “${result.fileName}”.`,
        result.counts.locked > 0 &&
            `${countOf(result.counts.locked, 'locked item was', 'locked items were')} left out.`,
        describeOmissions(result),
    );

export const describeBackup = (result) =>
    joinSentences(
        `Saved “${result.fileName}”. Keep it and its passphrase somewhere safe.`,
        describeOmissions(result),
    );

export const describeSavedFiles = ({ fileName, corruptPaths }) =>
    joinSentences(
        `Saved “${fileName}”.`,
        corruptPaths.length > 0 &&
            `${countOf(corruptPaths.length, 'file is', 'files are')} damaged in the export, and incomplete.`,
    );

export const describeUndo = ({ editedCount }) =>
    joinSentences(
        'Import undone.',
        editedCount > 0 &&
            `${countOf(editedCount, 'item that you edited stays', 'items that you edited stay')}.`,
    );

export const describeCancellation = (result) =>
    result.editedCount > 0 ? describeUndo(result) : 'Import cancelled. Nothing was added.';
