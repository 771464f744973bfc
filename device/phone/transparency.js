import UPNG from 'upng-js';

const BITMAP_HEADER_SIZE = 54;

function decode(png) {
    const image = UPNG.decode(png);
    return { width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

export function hasTransparency(png) {
    const { rgba } = decode(png);
    for (let alpha = 3; alpha < rgba.length; alpha += 4) {
        if (rgba[alpha] < 255) return true;
    }
    return false;
}

function emptyBitmap(width, height, rowSize) {
    const bitmap = new Uint8Array(BITMAP_HEADER_SIZE + rowSize * height);
    const header = new DataView(bitmap.buffer);
    header.setUint16(0, 0x424d); // "BM"
    header.setUint32(2, bitmap.length, true);
    header.setUint32(10, BITMAP_HEADER_SIZE, true);
    header.setUint32(14, 40, true); // the size of the rest of the header
    header.setInt32(18, width, true);
    header.setInt32(22, height, true);
    header.setUint16(26, 1, true); // planes
    header.setUint16(28, 24, true); // bits a pixel
    return bitmap;
}

// The image manipulator turns transparency black and can't paint a background. The result is a BMP file,
// which both phones read and which needs no slow compression in JavaScript.
export function overWhite(png) {
    const { width, height, rgba } = decode(png);
    const rowSize = Math.ceil((width * 3) / 4) * 4;
    const bitmap = emptyBitmap(width, height, rowSize);
    for (let row = 0, from = 0; row < height; row++) {
        let to = BITMAP_HEADER_SIZE + (height - 1 - row) * rowSize;
        for (let column = 0; column < width; column++, from += 4) {
            const opacity = rgba[from + 3] / 255;
            const white = 255 - rgba[from + 3];
            bitmap[to++] = rgba[from + 2] * opacity + white;
            bitmap[to++] = rgba[from + 1] * opacity + white;
            bitmap[to++] = rgba[from] * opacity + white;
        }
    }
    return bitmap;
}
