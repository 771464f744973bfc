import { imageMeta } from 'image-meta';
import { control, press, text } from './support/actions.js';
import { atEachSize, expect, getBody, test, WITH_CLIPBOARD } from './support/editor.js';
import { addExif, createImage, describeImage } from './support/images.js';

const DEFAULT_IMAGE = { width: 80, height: 60, colors: ['red', 'lime', 'blue', 'black'] };

// How DEFAULT_IMAGE must appear under each EXIF orientation.
const EXPECTED_BY_ORIENTATION = {
    1: DEFAULT_IMAGE,
    2: { width: 80, height: 60, colors: ['lime', 'red', 'black', 'blue'] },
    3: { width: 80, height: 60, colors: ['black', 'blue', 'lime', 'red'] },
    4: { width: 80, height: 60, colors: ['blue', 'black', 'red', 'lime'] },
    5: { width: 60, height: 80, colors: ['red', 'blue', 'lime', 'black'] },
    6: { width: 60, height: 80, colors: ['blue', 'red', 'black', 'lime'] },
    7: { width: 60, height: 80, colors: ['black', 'lime', 'blue', 'red'] },
    8: { width: 60, height: 80, colors: ['lime', 'black', 'red', 'blue'] },
};

const getPhoto = (page) => control(page, 'View photo');

const expectPhoto = (page, expected) =>
    expect(async () =>
        expect(await describeImage(getPhoto(page).locator('img'))).toMatchObject(expected),
    ).toPass({ timeout: 20_000 });

async function attachPhoto(page, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Attach photo')]);
    await chooser.setFiles(file);
}

async function waitForSyncedPhoto({ vault, sync }, noteId) {
    await expect(async () => {
        await sync();
        expect((await vault.readPhoto(noteId))?.bytes).toBeTruthy();
    }).toPass({ timeout: 20_000 });
    return Buffer.from((await vault.readPhoto(noteId)).bytes);
}

atEachSize(() => {
    test('acceptance 8: a 4000 px photo is stored at 2048 px and shown above the body', async ({
        openNote,
        otherDevice,
    }) => {
        const { page, id } = await openNote({ body: 'Pack' });
        await attachPhoto(page, await createImage(page, { width: 4000, height: 3000 }));
        await expectPhoto(page, { colors: DEFAULT_IMAGE.colors });

        const photoBox = await getPhoto(page).boundingBox();
        expect(photoBox.y + photoBox.height).toBeLessThanOrEqual((await getBody(page).boundingBox()).y);
        expect(imageMeta(await waitForSyncedPhoto(otherDevice, id))).toMatchObject({
            type: 'jpg',
            width: 2048,
            height: 1536,
        });
    });
});

test('all eight EXIF orientations come out upright', async ({ openNote }) => {
    const { page } = await openNote({});
    const image = await createImage(page);
    for (let orientation = 1; orientation <= 8; orientation++) {
        await attachPhoto(page, addExif(image, { orientation }));
        if (orientation > 1) await press(page, 'Replace');
        await expectPhoto(page, EXPECTED_BY_ORIENTATION[orientation]);
    }
});

test('a stored photo has no location or other EXIF data', async ({ openNote, otherDevice }) => {
    const { page, id } = await openNote({});
    await attachPhoto(page, addExif(await createImage(page), { location: 'Alfama, Lisbon' }));
    const storedBytes = await waitForSyncedPhoto(otherDevice, id);
    expect(storedBytes.toString('latin1')).not.toMatch(/Exif|Alfama/);
});

test('transparency becomes white', async ({ openNote }) => {
    const { page } = await openNote({});
    await attachPhoto(
        page,
        await createImage(page, {
            colors: ['red', 'transparent', 'transparent', 'blue'],
            mimeType: 'image/png',
        }),
    );
    await expectPhoto(page, { colors: ['red', 'white', 'white', 'blue'] });
});

test('a file that cannot be used gets a message, and the old photo stays', async ({ openNote }) => {
    const { page } = await openNote({});
    await attachPhoto(page, await createImage(page));
    await expectPhoto(page, DEFAULT_IMAGE);

    await attachPhoto(page, { name: 'diary.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Dear diary') });
    await expect(page.getByRole('alert')).toContainText("“diary.jpg” isn't a photo");

    const photoshopHeader = Buffer.concat([Buffer.from('8BPS'), Buffer.alloc(22)]);
    photoshopHeader.writeUInt32BE(60, 14); // height
    photoshopHeader.writeUInt32BE(80, 18); // width
    await attachPhoto(page, { name: 'poster.psd', mimeType: 'image/x-psd', buffer: photoshopHeader });
    await expect(page.getByRole('alert')).toContainText("This device can't open PSD pictures");
    await expectPhoto(page, DEFAULT_IMAGE);
});

test('cancelling the replacement keeps the old photo', async ({ openNote }) => {
    const { page } = await openNote({});
    await attachPhoto(page, await createImage(page));
    await expectPhoto(page, DEFAULT_IMAGE);
    await attachPhoto(page, await createImage(page, { width: 40 }));
    await press(page, 'Cancel');
    await page.reload();
    await expectPhoto(page, DEFAULT_IMAGE);
});

test('the full view deletes the photo and keeps the text', async ({ openNote }) => {
    const { page } = await openNote({ body: 'Pack' });
    await attachPhoto(page, await createImage(page));
    await press(page, 'View photo');
    await expect(page.getByLabel("The note's photo")).toBeVisible();
    await press(page, 'Delete photo', 'Delete');
    await expect(getBody(page)).toHaveValue('Pack');
    await expect(getPhoto(page)).toBeHidden();
});

test('a photo appears in the same note on a second device', async ({ openNote, openSyncedDevice }) => {
    const { page, id } = await openNote({});
    const secondPage = await openSyncedDevice({ path: `/note/${id}` });
    await expect(getBody(secondPage)).toBeVisible();
    await attachPhoto(page, await createImage(page));
    await expectPhoto(secondPage, DEFAULT_IMAGE);
});

test('a dropped photo is attached', async ({ openNote }) => {
    const { page } = await openNote({}, { size: 'desktop' });
    const { buffer } = await createImage(page);
    const dataTransfer = await page.evaluateHandle((bytes) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(bytes)], 'photo.jpg'));
        return transfer;
    }, Array.from(buffer));

    await getBody(page).dispatchEvent('dragover', { dataTransfer });
    await expect(text(page, 'Drop to attach the photo')).toBeVisible();
    await getBody(page).dispatchEvent('drop', { dataTransfer });
    await expectPhoto(page, DEFAULT_IMAGE);
});

test('a pasted photo is attached', async ({ openNote }) => {
    const { page } = await openNote({}, { ...WITH_CLIPBOARD, size: 'desktop' });
    const { buffer } = await createImage(page, { mimeType: 'image/png' });
    await page.evaluate((bytes) => {
        const blob = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
        return navigator.clipboard.write([new ClipboardItem({ [blob.type]: blob })]);
    }, Array.from(buffer));

    await getBody(page).press('ControlOrMeta+V');
    await expectPhoto(page, DEFAULT_IMAGE);
});
