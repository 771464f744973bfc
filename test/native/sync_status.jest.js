import './support/mock_native_modules.js';
import { createMemoryServer } from '../../dev/memory_sync.js';
import { openSession } from './support/open_session.js';
import {
    closeSessions,
    createTestParts,
    findElement,
    performSteps,
    renderApp,
} from './support/render_app.js';

afterEach(closeSessions);

// Opens Settings on a phone that is uploading one note for each of `titles` through `client`.
async function openSettingsDuringUpload(client, titles) {
    const parts = createTestParts({ connect: () => client });
    const session = await openSession(parts);
    const { vault } = session.getState();
    const fields = { type: 'note', parentId: null, body: '', createdAt: 1, editedAt: 1 };
    await vault.importBatch(titles.map((title) => ({ ...fields, id: vault.newId(), title })));
    await session.linking.turnOn();
    renderApp({ parts, session });
    await performSteps(['Settings']);
}

test('Settings shows the progress of a long upload', async () => {
    const client = createMemoryServer().connect({ token: 'token' });
    let resumeUpload;
    const uploadResumed = new Promise((resolve) => (resumeUpload = resolve));
    let pushCount = 0;
    async function pushUntilHalfway(record) {
        pushCount += 1;
        if (pushCount > 250) await uploadResumed;
        return client.push(record);
    }

    await openSettingsDuringUpload({ ...client, push: pushUntilHalfway }, Array(500).fill('Note'));

    try {
        expect(await findElement('Sending · 50%')).toBeOnTheScreen();
    } finally {
        resumeUpload();
    }
});

test('Settings names a note that the server rejects', async () => {
    const client = createMemoryServer().connect({ token: 'token' });
    client.misbehave({ reject: () => true });

    await openSettingsDuringUpload(client, ['Groceries']);

    expect(await findElement('The server refused')).toBeOnTheScreen();
    expect(await findElement('Groceries')).toBeOnTheScreen();
});
