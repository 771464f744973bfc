import { appendFileSync, cpSync } from 'node:fs';
import path from 'node:path';
import { addServiceWorker } from '../../scripts/web/service_worker.js';
import { startServerOn } from '../support/server.js';
import { control, enterPasscode, field, press, text, writeNote } from './support/actions.js';
import { expect, test as baseTest } from './support/fixtures.js';

const EMPTY_LIBRARY = 'No notes yet — tap + to write your first';
const MAX_FIRST_VISIT_BYTES = 1_000_000;

const test = baseTest.extend({
    // Serves a copy of the build, for tests that stop the server or modify its files.
    isolatedServer: async ({ services }, use, testInfo) => {
        const webDirectory = testInfo.outputPath('dist');
        cpSync('dist', webDirectory, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
        const server = await startServerOn({ url: services.databaseUrl }, { WEB_DIR: webDirectory });
        await use({ ...server, webDirectory });
        await server.close();
    },
});

test.use({ size: 'desktop' });

const waitForServiceWorker = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const listDownloads = (page) =>
    page.evaluate(() =>
        ['navigation', 'resource']
            .flatMap((type) => performance.getEntriesByType(type))
            .map(({ name, encodedBodySize }) => ({ url: name, byteCount: encodedBodySize })),
    );

test.describe('a first visit', () => {
    test.beforeEach(async ({ productionDevice: page }) => {
        await expect(text(page, EMPTY_LIBRARY)).toBeVisible();
        await page.evaluate(() => document.fonts.ready);
    });

    test('downloads less than 1 MB', async ({ productionDevice: page }) => {
        const downloads = await listDownloads(page);
        const totalBytes = downloads.reduce((sum, { byteCount }) => sum + byteCount, 0);
        expect(totalBytes).toBeLessThan(MAX_FIRST_VISIT_BYTES);
    });

    test('downloads nothing from another origin', async ({ productionDevice: page, services }) => {
        const origins = (await listDownloads(page)).map(({ url }) => new URL(url).origin);
        expect(new Set(origins)).toEqual(new Set([services.productionApp]));
    });

    test('downloads a full font only for text outside the subset', async ({ productionDevice: page }) => {
        const listFullFonts = async () =>
            (await listDownloads(page)).map(({ url }) => url).filter((url) => url.endsWith('.ttf'));

        await writeNote(page, 'Café', 'Crème brûlée, 6 €');
        expect(await listFullFonts()).toEqual([]);

        await field(page, 'Note text').fill('Καλημέρα, Łódź');
        await expect.poll(listFullFonts).toEqual([expect.stringContaining('/Inter-')]);
    });
});

test('the app is installable as a standalone window', async ({ productionDevice: page }) => {
    const cdpSession = await page.context().newCDPSession(page);
    const { errors, manifest } = await cdpSession.send('Page.getAppManifest');
    const { installabilityErrors } = await cdpSession.send('Page.getInstallabilityErrors');

    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ name: 'Foldaway', display: 'kStandalone' });
    // Every Playwright context is an incognito profile.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test.describe('with the server stopped after one visit', () => {
    async function reloadWithoutServer(page, server) {
        await waitForServiceWorker(page);
        await server.close();
        await page.reload();
    }

    test('the app opens with its notes', async ({ isolatedServer, openDevice }) => {
        const page = await openDevice({ production: true, baseURL: isolatedServer.address });
        await writeNote(page, 'Groceries', 'Oat milk');
        await reloadWithoutServer(page, isolatedServer);
        await expect(field(page, 'Note text')).toHaveValue('Oat milk');
    });

    test('the passcode worker loads on demand', async ({ isolatedServer, openDevice }) => {
        const page = await openDevice({ production: true, baseURL: isolatedServer.address });
        await reloadWithoutServer(page, isolatedServer);
        await press(page, 'Settings', 'Set passcode');
        await enterPasscode(page, '2468');
        await enterPasscode(page, '2468');
        await expect(control(page, 'Change passcode')).toBeVisible();
    });
});

test.describe('an update', () => {
    const findVersionMarker = (page) => page.locator('meta[name=updated-version]');

    async function openCachedApp(openDevice, server) {
        const page = await openDevice({
            production: true,
            baseURL: server.address,
            beforeOpen: ({ clock }) => clock.install(),
        });
        await waitForServiceWorker(page);
        return page;
    }

    async function deployUpdate(page, { webDirectory }) {
        appendFileSync(path.join(webDirectory, 'index.html'), '<meta name="updated-version">');
        await addServiceWorker(webDirectory);
        // The app checks for updates hourly.
        await page.clock.fastForward('01:00:00');
        await expect(control(page, 'Update')).toBeVisible();
    }

    test('keeps an unsaved draft', async ({ isolatedServer, openDevice }) => {
        const page = await openCachedApp(openDevice, isolatedServer);
        await writeNote(page, 'Draft', 'Saved text');
        await deployUpdate(page, isolatedServer);

        await field(page, 'Note text').fill('Saved text and unsaved text');
        await press(page, 'Update');

        await expect(findVersionMarker(page)).toHaveCount(1);
        await expect(field(page, 'Note text')).toHaveValue('Saved text and unsaved text');
    });

    test('reloads each window only when its user accepts', async ({ isolatedServer, openDevice }) => {
        const page = await openCachedApp(openDevice, isolatedServer);
        const secondWindow = await page.context().newPage();
        await secondWindow.goto('/');
        await deployUpdate(page, isolatedServer);
        await expect(findVersionMarker(page)).toHaveCount(0);

        await press(page, 'Update');
        await expect(findVersionMarker(page)).toHaveCount(1);
        await expect(findVersionMarker(secondWindow)).toHaveCount(0);

        await press(secondWindow, 'Update');
        await expect(findVersionMarker(secondWindow)).toHaveCount(1);
    });
});

test('markup in a note renders as text', async ({ productionDevice: page }) => {
    const markup = '<b id="parsed">bold</b>';
    await writeNote(page, markup, markup);
    await expect(text(page, markup).first()).toBeVisible();
    await expect(page.locator('#parsed')).toHaveCount(0);
});

test('the content security policy blocks inline scripts', async ({
    productionDevice: page,
    expectedErrors,
}) => {
    expectedErrors.push(/inline script/);
    const hasExecuted = await page.evaluate(() => {
        const script = document.createElement('script');
        script.text = 'window.hasExecuted = true';
        document.body.append(script);
        return 'hasExecuted' in window;
    });
    expect(hasExecuted).toBe(false);
});

test('a page without WebCrypto asks for HTTPS', async ({ openDevice }) => {
    const page = await openDevice({
        production: true,
        beforeOpen: (newPage) => newPage.addInitScript(() => delete Crypto.prototype.subtle),
    });
    await expect(page.getByRole('heading')).toHaveText('Foldaway needs a secure address');
});

test('a browser without Uint8Array.fromBase64 is asked to update', async ({ openDevice }) => {
    const page = await openDevice({
        production: true,
        beforeOpen: (newPage) => newPage.addInitScript(() => delete Uint8Array.fromBase64),
    });
    await expect(page.getByRole('heading')).toHaveText('Foldaway needs a newer browser');
});
