const encoder = new TextEncoder();
// `ignoreBOM` keeps a leading U+FEFF, which is part of the user's text.
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

export const codec = {
    toUtf8: (text) => encoder.encode(text),
    fromUtf8: (bytes) => decoder.decode(bytes),
    toBase64: (bytes) => bytes.toBase64(),
    fromBase64: (text) => Uint8Array.fromBase64(text),
};
