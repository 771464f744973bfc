import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { dictation } from './dictation.js';
import { createPhotos } from './photos.js';

export const createMediaParts = (base) => ({
    photos: createPhotos(base),
    dictation,
    clipboard: { copy: (text) => Clipboard.setStringAsync(text) },
    share: { text: ({ title, text }) => Share.share({ title, message: text }, { subject: title }) },
});
