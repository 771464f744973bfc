import { LIMITS } from '../../vault/limits.js';
import { fits } from '../../vault/records/text.js';

// foldaway://<action>[/<id>][?<query>]
const LINK_PATTERN = /^foldaway:\/*([\w-]+)(?:\/([^/?#]*)\/?)?(?:\?([^#]*))?(?:#|$)/i;

export const TODO_URL = 'foldaway://todo';
export const FAVORITES_URL = 'foldaway://favorites';
export const buildItemUrl = (id) => `foldaway://item/${id}`;

// A `title` that is too long or has several lines moves to the top of `body`, so no text is lost.
export function createNewNoteLink(title, body) {
    const isValidTitle = fits(title, LIMITS.titleLength) && !/[\r\n]/.test(title);
    if (isValidTitle) return { action: 'new-note', title, body };
    return { action: 'new-note', title: '', body: body ? `${title}\n\n${body}` : title };
}

// Returns { action, ...parameters }, or null if `url` is not a Foldaway link.
export function parseLink(url) {
    const match = LINK_PATTERN.exec(url ?? '');
    if (!match) return null;
    const [, host, id = '', queryString = ''] = match;
    const action = host.toLowerCase();
    const query = new URLSearchParams(queryString);
    const text = query.get('text') ?? '';

    switch (action) {
        case 'todo':
        case 'favorites':
            return { action };
        case 'item':
            return { action, id: id.toLowerCase() };
        case 'new-note':
            return createNewNoteLink(query.get('title') ?? '', text);
        case 'new-todo':
            return { action, text };
        default:
            return null;
    }
}
