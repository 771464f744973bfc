import '../device/desktop/page.js';
import { registerRootComponent } from 'expo';
import { createDesktopParts } from '../device/desktop/parts.js';
import { FONT_FILES } from '../device/font_files.js';
import { attachWorkbench, createExtensionStandIns } from './extension_stand_ins.js';
import { createKeyStandIns } from './key_stand_ins.js';
import { launchForDevelopment } from './launch.js';

// `npm run dev` gives the addresses. A test puts its own in localStorage.
const { serverAddress, cloudAddress } = {
    serverAddress: process.env.EXPO_PUBLIC_DEV_SERVER,
    cloudAddress: process.env.EXPO_PUBLIC_DEV_CLOUD,
    ...JSON.parse(localStorage.getItem('foldaway-dev-addresses')),
};

for (const [family, address] of Object.entries(FONT_FILES)) {
    document.fonts.add(new FontFace(family, `url("${address}")`));
}

function startApp() {
    const parts = createDesktopParts();
    Object.assign(parts, createKeyStandIns(parts, { cloudAddress }));
    Object.assign(parts, createExtensionStandIns(parts));
    attachWorkbench(launchForDevelopment(parts, serverAddress));
}

if (location.pathname === '/workbench') {
    import('./workbench/workbench.js').then((workbench) => registerRootComponent(workbench.default));
} else {
    startApp();
}
