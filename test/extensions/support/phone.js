import { createPhoneSystem } from '../../../dev/workbench/phone_system.js';
import { createWatchClient } from '../../../dev/workbench/watch/watch_client.js';
import { startExtensions } from '../../../extensions/start.js';
import { DEFAULT_LIST_ID } from '../../../vault/records/ids.js';
import { createWorld, until as waitUntil } from '../../session/devices.js';
import { codec } from '../../support/node_parts.js';

export { waitUntil };

export const ROOT = { id: 'root' };

// Starts a real session and its extensions on the workbench's stand-ins, with a paired watch client.
export async function startPhone(t, { passcode, world = createWorld(t) } = {}) {
    const device = world.createDevice({ isPhone: true });
    const system = createPhoneSystem();
    const connectivity = system.watchConnectivity;
    const phone = {
        device,
        system,
        connectivity,
        transport: connectivity.watchTransport,
        watch: createWatchClient(connectivity.watchTransport),
        get vault() {
            return phone.session.getState().vault;
        },
        async launchApp() {
            const session = device.start();
            const parts = { ...system.parts, storage: device.storage, lifecycle: session.lifecycle, codec };
            phone.session = session;
            startExtensions({ session, parts });
            await waitUntil(session, ({ phase }) => phase !== 'opening');
        },
        async terminateApp() {
            system.terminateApp();
            await phone.session.close();
        },
        async restartApp() {
            await phone.terminateApp();
            await phone.launchApp();
        },
        // Returns what the app has published. In the background it does not throttle, so no timer is awaited.
        async enterBackground() {
            phone.session.lifecycle.become('background');
            await new Promise(setImmediate);
            return {
                widgetContent: system.getState().widgetContent,
                context: connectivity.getState().context,
            };
        },
        async deliverContext() {
            const { context } = await phone.enterBackground();
            phone.watch.applyContext(context);
        },
    };
    await phone.launchApp();
    if (passcode) phone.proof = await phone.session.passcode.set(passcode);
    return phone;
}

// An entry for vault.importBatch.
export const buildNote = (vault, fields) => ({
    id: vault.newId(),
    type: 'note',
    parentId: null,
    body: '',
    ...fields,
});

export const getTodoTexts = (vault) => vault.items(DEFAULT_LIST_ID).map((item) => item.text);
export const getRowTexts = (page) => page.rows.map((row) => row.text);
export const dumpWatchStorage = (watch) =>
    JSON.stringify([watch.listCachedPages(), watch.listPendingRequests(), watch.getContext()]);
