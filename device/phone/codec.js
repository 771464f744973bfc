import { bufferToString, stringToBuffer } from 'react-native-quick-crypto';

const toText = (encoding) => (bytes) =>
    bufferToString(bytes.buffer, encoding, bytes.byteOffset, bytes.byteOffset + bytes.length);
const toBytes = (encoding) => (text) => new Uint8Array(stringToBuffer(text, encoding));

// Native code: Hermes has no JIT, and decodes some forty times slower in JavaScript.
export const codec = {
    toUtf8: toBytes('utf8'),
    fromUtf8: toText('utf8'),
    toBase64: toText('base64'),
    fromBase64: toBytes('base64'),
};
