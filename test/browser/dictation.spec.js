import { control, field, press, text } from './support/actions.js';
import { expect, test as base } from './support/fixtures.js';

// Runs in the page. Headless Chromium has no speech model, so this replaces the Web Speech API. Online
// recognition is always available, as in a real browser.
function stubSpeechRecognition({ hasLocalModel }) {
    window.SpeechRecognition = class {
        static async available({ processLocally }) {
            return processLocally && !hasLocalModel ? 'unavailable' : 'available';
        }
        start() {
            window.activeRecognition = this;
        }
        stop() {
            window.activeRecognition = null;
            queueMicrotask(this.onend);
        }
        abort() {
            this.stop();
        }
    };
    window.SpeechRecognition.prototype.processLocally = false;
}

const waitForRecognition = (page) => page.waitForFunction(() => window.activeRecognition);

async function emitTranscript(page, transcript) {
    const recognition = await waitForRecognition(page);
    await recognition.evaluate((active, results) => active.onresult({ results }), [[{ transcript }]]);
}

const test = base.extend({
    openWithRecognizer: ({ openDevice }, use) =>
        use((options = { hasLocalModel: true }) =>
            openDevice({ beforeOpen: (page) => page.addInitScript(stubSpeechRecognition, options) }),
        ),
});

test('there is no microphone button when recognition is available only online', async ({
    openWithRecognizer,
}) => {
    const page = await openWithRecognizer({ hasLocalModel: false });
    await press(page, 'New');
    await expect(control(page, 'New note')).toBeVisible();
    await expect(control(page, 'Dictate a note')).toBeHidden();
    await press(page, 'New to-do list');
    await expect(field(page, 'Add an item')).toBeVisible();
    await expect(control(page, 'Dictate a to-do')).toBeHidden();
});

test('a note is dictated with on-device recognition', async ({ openWithRecognizer }) => {
    const page = await openWithRecognizer();
    await press(page, 'New', 'Dictate a note');
    await emitTranscript(page, 'Call Ana at six');
    expect(await page.evaluate(() => window.activeRecognition.processLocally)).toBe(true);
    await press(page, 'Done');
    await expect(field(page, 'Note text')).toHaveValue('Call Ana at six');
});

test('a dictated to-do survives a recognition error', async ({ openWithRecognizer }) => {
    const page = await openWithRecognizer();
    await press(page, 'New', 'New to-do list', 'Dictate a to-do');
    await emitTranscript(page, 'Buy milk');
    await page.evaluate(() => {
        window.activeRecognition.onerror({ error: 'audio-capture' });
        window.activeRecognition.stop();
    });
    await expect(text(page, "The microphone can't be used right now")).toBeVisible();
    await press(page, 'Say more');
    await emitTranscript(page, 'and eggs');
    await press(page, 'Done');
    await expect(page.getByRole('checkbox', { name: 'Buy milk and eggs' })).toBeVisible();
});
