import { dictationFailure, joinPhrases } from '../dictation_rules.js';

// A browser that doesn't know `processLocally` would ignore it and send the audio to its vendor.
async function isAvailable() {
    const Recognition = window.SpeechRecognition;
    if (!Recognition?.available || !('processLocally' in Recognition.prototype)) return false;
    const state = await Recognition.available({ langs: [navigator.language], processLocally: true });
    return state === 'available';
}

async function listen({ onText, onEnd }) {
    let failure = null;
    const recognition = Object.assign(new window.SpeechRecognition(), {
        lang: navigator.language,
        processLocally: true,
        continuous: true,
        interimResults: true,
        onresult: ({ results }) => onText(joinPhrases(Array.from(results, (result) => result[0].transcript))),
        onerror: ({ error }) => (failure = dictationFailure(error)),
        onend: () => onEnd(failure),
    });
    recognition.start();
    return { stop: () => recognition.stop(), cancel: () => recognition.abort() };
}

export const dictation = { isAvailable, listen };
