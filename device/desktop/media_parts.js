import { dictation } from './dictation.js';
import { photos } from './photos.js';

async function shareText({ title, text }) {
    try {
        await navigator.share({ title, text });
    } catch (error) {
        if (error.name !== 'AbortError') throw error;
    }
}

export const createMediaParts = () => ({
    photos,
    dictation,
    clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
    share: navigator.share ? { text: shareText } : null,
});
