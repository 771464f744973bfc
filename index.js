import FontGate from './device/phone/font_gate.js';
import { createPhoneParts } from './device/phone/parts.js';
import { startExtensions } from './extensions/start.js';
import { launch } from './launch.js';

const parts = {
    ...createPhoneParts(),
    server: { address: process.env.EXPO_PUBLIC_SERVER_ADDRESS || null, allowsPlainHttp: false },
};

startExtensions({ session: launch(parts, FontGate), parts });
