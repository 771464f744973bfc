import './device/desktop/page.js';
import { registerRootComponent } from 'expo';
import { findBrowserProblem } from './device/desktop/browser_problem.js';
import { createDesktopParts } from './device/desktop/parts.js';
import UnusableBrowser from './device/desktop/unusable_browser.js';
import { createUpdates } from './device/desktop/updates.js';
import { launch } from './launch.js';

const problem = findBrowserProblem();

if (problem) {
    registerRootComponent(() => <UnusableBrowser {...problem} />);
} else {
    launch({
        ...createDesktopParts(),
        updates: createUpdates(),
        server: { address: location.origin, isFixed: true, allowsPlainHttp: false },
    });
}
