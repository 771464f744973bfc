import { randomUUID } from 'node:crypto';
import { expect, test as base } from '@playwright/test';

export { expect };

export const SIZES = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    tablet: { width: 820, height: 1180 },
    desktop: { width: 1400, height: 840 },
};

// What the dev entry point and its stand-ins read before the app starts.
function devStorage({ devApp }, addresses, switches) {
    const localStorage = [
        { name: 'foldaway-dev-addresses', value: JSON.stringify(addresses) },
        { name: 'foldaway-dev-keys', value: JSON.stringify(switches) },
    ];
    return { cookies: [], origins: [{ origin: devApp, localStorage }] };
}

export const test = base.extend({
    size: ['phone', { option: true }],

    // {devApp, productionApp, serverAddress, cloudAddress, databaseUrl}
    // eslint-disable-next-line no-empty-pattern
    services: ({}, use) => use(JSON.parse(process.env.FOLDAWAY_TEST_SERVICES)),

    // Any console error fails the test, unless the test has pushed a pattern for it onto this list.
    // eslint-disable-next-line no-empty-pattern
    expectedErrors: ({}, use) => use([/ERR_INTERNET_DISCONNECTED/]),

    // Opens the app in a browser profile of its own, and gives its page. A test's devices share a cloud
    // account, and so a vault, unless one is given another `account`, `cloud: 'none'` or `production`.
    openDevice: async ({ browser, services, size: usualSize, expectedErrors }, use) => {
        const usualAccount = randomUUID();
        const contexts = [];
        const errors = [];

        await use(async (options = {}) => {
            const {
                production = false,
                size = usualSize,
                path = '/',
                account = usualAccount,
                cloud = 'signed_in',
                biometrics = 'none',
                serverAddress = services.serverAddress,
                beforeOpen,
                ...contextOptions
            } = options;
            const addresses = { serverAddress, cloudAddress: services.cloudAddress };
            const context = await browser.newContext({
                baseURL: production ? services.productionApp : services.devApp,
                storageState: production
                    ? undefined
                    : devStorage(services, addresses, { account, cloud, biometrics }),
                viewport: SIZES[size],
                reducedMotion: 'reduce',
                ...contextOptions,
            });
            contexts.push(context);
            context.on('weberror', (failure) =>
                errors.push(failure.error().stack || String(failure.error())),
            );
            context.on('console', (message) => {
                if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
            });

            const page = await context.newPage();
            await beforeOpen?.(page);
            await page.goto(path);
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        const unexpected = errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error)));
        expect(unexpected, 'errors in the console').toEqual([]);
    },

    device: async ({ openDevice }, use) => use(await openDevice()),

    // Opens once the first device is running, so that it finds the vault key and makes none of its own.
    secondDevice: async ({ device, openDevice }, use) => {
        await device.getByRole('button', { name: 'New', exact: true }).waitFor();
        await use(await openDevice());
    },

    // What `npm run build` makes, as `npm start` serves it.
    productionDevice: async ({ openDevice }, use) => use(await openDevice({ production: true })),
});

export function atEachSize(declareTests) {
    for (const size of ['phone', 'desktop']) {
        test.describe(`on a ${size}`, () => {
            test.use({ size });
            declareTests(size);
        });
    }
}
