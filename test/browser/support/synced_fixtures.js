import { test as base } from './fixtures.js';
import { openOtherDevice } from './other_device.js';

export { atEachSize, expect } from './fixtures.js';

export const test = base.extend({
    // A vault in Node, which a test seeds with data before it opens the app.
    otherDevice: async ({ services }, use) => use(await openOtherDevice(services)),

    // Syncs `otherDevice`, then opens the app in the same vault. Takes the options of `openDevice`.
    openSyncedDevice: ({ otherDevice, openDevice }, use) =>
        use(async (options) => {
            await otherDevice.sync();
            return openDevice({ account: otherDevice.account, ...options });
        }),
});
