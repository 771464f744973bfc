import { validate as isUuid } from 'uuid';

const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

const isString = (value) => typeof value === 'string';

function isValidRequest({ type, id, ids, offset = 0, code, kind, text, itemId, done }) {
    switch (type) {
        case 'status':
        case 'lock':
            return true;
        case 'read':
            return ids.length > 0 && ids.every(isString) && Number.isInteger(offset) && offset >= 0;
        case 'unlock':
            return isString(code);
        case 'add':
            return isUuid(id) && ['note', 'todo'].includes(kind) && isString(text);
        case 'setDone':
            return isUuid(id) && isUuid(itemId) && typeof done === 'boolean';
        default:
            return false;
    }
}

// Returns null if `json` is malformed or is not a known request.
export function parseRequest(json) {
    try {
        const request = JSON.parse(json);
        return isValidRequest(request) ? request : null;
    } catch {
        return null;
    }
}

// A JavaScript string may contain a lone surrogate, for which Swift's JSONDecoder rejects the whole message.
export function serializeMessage(message) {
    return JSON.stringify(message, (key, value) =>
        isString(value) ? value.replace(LONE_SURROGATE, '\uFFFD') : value,
    );
}
