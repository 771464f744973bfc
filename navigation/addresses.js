import { getParentFolderId } from '../components/folders/parent_folder.js';
import { HOME, openPage, TABS } from './go.js';

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const segmentsOf = (path) => path.split('/').filter(Boolean);

function paramsIn(address, path) {
    const [given, wanted] = [segmentsOf(address), segmentsOf(path)];
    const fits = (part, index) => (part.startsWith(':') ? ID.test(given[index]) : part === given[index]);
    if (given.length !== wanted.length || !wanted.every(fits)) return null;
    return Object.fromEntries(
        wanted.flatMap((part, index) => (part.startsWith(':') ? [[part.slice(1), given[index]]] : [])),
    );
}

export function addressOf({ tab, folderId, open }, routes) {
    const top = open.at(-1);
    if (top) {
        const { path } = routes.find(({ name }) => name === top.name);
        return `/${segmentsOf(path).join('/')}`.replace(/:(\w+)/g, (_, name) => top.params[name]);
    }
    if (tab !== 'Library') return `/${tab.toLowerCase()}`;
    return folderId ? `/folder/${folderId}` : '/';
}

// The place for an address that was typed or bookmarked. One that means nothing leads to the Library.
export function placeAt(address, routes, vault) {
    for (const { name, path } of routes) {
        const params = paramsIn(address, path);
        if (!params) continue;
        const beneath = params.id ? { folderId: getParentFolderId(vault, params.id) } : { tab: 'Settings' };
        return { ...HOME, ...beneath, open: [openPage(name, params)] };
    }
    const tab = TABS.find((name) => paramsIn(address, name.toLowerCase())) ?? HOME.tab;
    return { ...HOME, tab, folderId: paramsIn(address, 'folder/:id')?.id ?? null };
}

// Browsers write their history to disk, so a place goes there with ids and switches but never any text.
export function withIdsOnly({ tab, folderId, open }) {
    const isSafe = ([, value]) => typeof value === 'boolean' || (typeof value === 'string' && ID.test(value));
    const strip = ({ name, params }) => ({
        name,
        params: Object.fromEntries(Object.entries(params).filter(isSafe)),
    });
    return { tab, folderId, open: open.map(strip) };
}
