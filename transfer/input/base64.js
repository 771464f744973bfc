// Removes whitespace, padding and XML character references such as `&#10;`.
const extractDigits = (text) => text.replace(/&#\w+;|[^A-Za-z0-9+/&]+|&/g, '');

// Accepts base64 that is line-wrapped or unpadded.
export function decodeBase64(text, codec) {
    const digits = extractDigits(text);
    const decodable = digits.length % 4 === 1 ? digits.slice(0, -1) : digits;
    return codec.fromBase64(decodable.padEnd(Math.ceil(decodable.length / 4) * 4, '='));
}

export async function* decodeBase64Chunks(chunks, codec) {
    let remainder = '';
    for await (const chunk of chunks) {
        const text = remainder + codec.fromUtf8(chunk);
        const partialReference = /&#?\w*$/.exec(text.slice(-8))?.[0] ?? '';
        const digits = extractDigits(text.slice(0, text.length - partialReference.length));
        const alignedLength = digits.length - (digits.length % 4);
        remainder = digits.slice(alignedLength) + partialReference;
        if (alignedLength > 0) yield codec.fromBase64(digits.slice(0, alignedLength));
    }
    if (remainder) yield decodeBase64(remainder, codec);
}
