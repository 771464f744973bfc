import { inBrowser } from './browser.js';

// Props for a LegendList, so that the first tap on a row works while the keyboard is open.
// On the web the list would forward them to the DOM.
export const LIST_KEYBOARD_PROPS = inBrowser
    ? {}
    : { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' };
