import { Refusal } from '../refusal.js';

export const PHRASE_WORDS = 24;

const LONGEST_QUOTE = 20;

// The word list is seldom needed, so a first visit doesn't download it.
const loadBip39 = () => import('./bip39.js');

// Whatever isn't a letter only separates words, so numbering, commas and line breaks are all accepted.
export function splitPhrase(text) {
    const plain = text.normalize('NFKC').toLowerCase();
    return plain.match(/\p{L}+/gu) ?? [];
}

export async function keyToPhrase(vaultKey) {
    const { entropyToMnemonic, wordlist } = await loadBip39();
    return entropyToMnemonic(vaultKey, wordlist);
}

export async function phraseToKey(text) {
    const { mnemonicToEntropy, validateMnemonic, wordlist } = await loadBip39();
    const words = splitPhrase(text);
    const refuse = (message) => new Refusal('bad_phrase', message);
    if (words.length === 0) throw refuse(`Enter the ${PHRASE_WORDS} words of your recovery phrase`);

    const unknown = words.findIndex((word) => !wordlist.includes(word));
    if (unknown >= 0) {
        const word = words[unknown].slice(0, LONGEST_QUOTE);
        throw refuse(`Word ${unknown + 1}, “${word}”, isn't a recovery word. Check its spelling.`);
    }
    if (words.length !== PHRASE_WORDS) {
        throw refuse(`A recovery phrase has ${PHRASE_WORDS} words, and this has ${words.length}`);
    }
    const phrase = words.join(' ');
    if (!validateMnemonic(phrase, wordlist)) {
        throw refuse('One of the words is wrong, or two are swapped. Check them against your copy.');
    }
    return mnemonicToEntropy(phrase, wordlist);
}
