// Returns null unless `text` is a valid JSON object.
export function parseJsonObject(text) {
    if (!/^\s*\{/.test(text)) return null;
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

// A field in an export may be absent, null or of the wrong type.
export const coerceString = (value) =>
    typeof value === 'string' || typeof value === 'number' ? String(value) : '';
export const coerceArray = (value) => (Array.isArray(value) ? value : []);
