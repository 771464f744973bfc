import { Refusal } from '../vault/refusal.js';

const QUIET_ENDINGS = ['aborted', 'no-speech', 'speech-timeout'];
const MESSAGES = {
    'not-allowed': 'Allow microphone access in Settings to dictate',
    'audio-capture': "The microphone can't be used right now",
};

// Phones and browsers both report the Web Speech API's error codes. Silence is no failure.
export function dictationFailure(code) {
    if (QUIET_ENDINGS.includes(code)) return null;
    return new Refusal('dictation', MESSAGES[code] ?? 'Dictation stopped. Try again, or type instead.');
}

export const joinPhrases = (phrases) =>
    phrases
        .map((phrase) => phrase.trim())
        .filter(Boolean)
        .join(' ');
