import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { dictationFailure, joinPhrases } from '../dictation_rules.js';

// The recognizer goes online without a word when it lacks a language. iOS vouches only for the current
// locale, and Android only for the installed ones (none before version 13), so no other is ever passed.
async function onDeviceLanguage() {
    if (!recognizer.supportsOnDeviceRecognition()) return null;
    const [language] = Intl.DateTimeFormat().resolvedOptions().locale.split('-u-');
    const { installedLocales } = await recognizer.getSupportedLocales({});
    return installedLocales.includes(language) ? language : null;
}

async function listen({ onText, onEnd }) {
    const { granted } = await recognizer.requestMicrophonePermissionsAsync();
    if (!granted) throw dictationFailure('not-allowed');
    const lang = await onDeviceLanguage();
    if (!lang) throw dictationFailure('language-not-supported');

    const phrases = [];
    let failure = null;
    const subscriptions = [
        recognizer.addListener('result', ({ isFinal, results }) => {
            const phrase = results[0]?.transcript ?? '';
            onText(joinPhrases([...phrases, phrase]));
            if (isFinal) phrases.push(phrase);
        }),
        recognizer.addListener('error', ({ error }) => (failure = dictationFailure(error))),
        recognizer.addListener('end', () => {
            subscriptions.forEach((subscription) => subscription.remove());
            onEnd(failure);
        }),
    ];
    recognizer.start({
        lang,
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
    });
    return { stop: () => recognizer.stop(), cancel: () => recognizer.abort() };
}

export const dictation = { isAvailable: async () => (await onDeviceLanguage()) !== null, listen };
