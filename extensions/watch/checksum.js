import CRC32 from 'crc-32';

// Detects changes to `value`. Not a cryptographic hash.
export const computeChecksum = (value) => (CRC32.str(JSON.stringify(value)) >>> 0).toString(36);
