import { followVault } from '../../session/follow_vault.js';
import { createTurns } from '../../vault/turns.js';
import { publishOnChange } from '../publish_on_change.js';
import { buildApplicationContext } from './application_context.js';
import { parseRequest, serializeMessage } from './messages.js';
import { trackProtectedIds } from './protected_ids.js';
import { createRequestHandler } from './request_handler.js';
import { createWatchState } from './watch_state.js';

// The watch keeps the request in its outbox and retries.
const UNAVAILABLE = { status: 'unavailable' };

function waitForLaunch(session) {
    return new Promise((resolve) => {
        const unsubscribe = session.subscribe(() => {
            if (session.getState().phase === 'opening') return;
            unsubscribe();
            resolve();
        });
    });
}

// Answers the watch's requests and keeps its application context current.
export function startWatchServer(session, { watch, storage, lifecycle, codec }) {
    const watchState = createWatchState(storage);
    // A request can be what launched the app, and so arrive before the vault is open.
    const ready = Promise.all([waitForLaunch(session), watchState.loaded]);
    const runSerially = createTurns();
    let service = null;
    // A new `sequence` prompts the watch to refresh. It changes at most once between two refreshes.
    let sequence = Date.now();
    let isWatchStale = true;

    function getContext() {
        return buildApplicationContext({
            vaultId: service?.vault.id ?? '',
            protectedIds: service && watchState.hasWatch() ? service.protectedIds.getIds() : [],
            settings: session.settings.get(),
        });
    }

    const scheduleContextUpdate = publishOnChange({
        session,
        lifecycle,
        getValue: () => watchState.loaded.then(() => ({ ...getContext(), sequence })),
        publish: (context) => watch.updateContext(serializeMessage(context)),
    });

    function createService(vault) {
        const handleRequest = createRequestHandler({ vault, session, codec, watchState, getContext });
        return { vault, handleRequest, protectedIds: trackProtectedIds(vault) };
    }

    async function dispatchRequest(request) {
        await ready;
        if (!watchState.hasWatch()) {
            await watchState.registerWatch();
            scheduleContextUpdate();
        }
        const requestService = service;
        if (!requestService) return UNAVAILABLE;
        if (request.type === 'status') isWatchStale = false;
        const reply = await requestService.handleRequest(request);
        return service === requestService ? reply : UNAVAILABLE;
    }

    followVault(session, (vault) => {
        if (!isWatchStale) sequence += 1;
        isWatchStale = true;
        if (vault === service?.vault) return;
        service?.protectedIds.unsubscribe();
        service = vault && createService(vault);
    });

    watch.setRequestHandler(async (json) => {
        const request = parseRequest(json);
        if (!request) return serializeMessage({ status: 'invalid' });
        const isWrite = request.type === 'add' || request.type === 'setDone';
        const reply = isWrite ? runSerially(() => dispatchRequest(request)) : dispatchRequest(request);
        return serializeMessage(await reply.catch(() => UNAVAILABLE));
    });
}
