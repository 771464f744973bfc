export { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
export { wordlist } from '@scure/bip39/wordlists/english.js';
