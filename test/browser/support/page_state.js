// Headless Chromium never hides a page, so this overrides `document.hidden` and dispatches its event.
export const setPageHidden = (page, isHidden) =>
    page.evaluate((value) => {
        Object.defineProperty(document, 'hidden', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, isHidden);

// Serializes the DOM (hidden elements and the title included), input values, the URL and the history state.
export const dumpPage = (page) =>
    page.evaluate(() => {
        const inputValues = [...document.querySelectorAll('input, textarea')].map(({ value }) => value);
        return JSON.stringify([
            document.documentElement.outerHTML,
            inputValues,
            location.href,
            history.state,
        ]);
    });

// Sets the switches of dev/key_switches.js, which control the stand-in cloud account and biometric sensor.
export const setKeySwitches = (page, switches) =>
    page.evaluate((patch) => {
        const storageKey = 'foldaway-dev-keys';
        const current = JSON.parse(localStorage.getItem(storageKey));
        localStorage.setItem(storageKey, JSON.stringify({ ...current, ...patch }));
        window.dispatchEvent(new Event('storage'));
    }, switches);
