import FontGate from '../device/phone/font_gate.js';
import { createPhoneParts } from '../device/phone/parts.js';
import { launchForDevelopment } from './launch.js';

// A phone has every part for real, and is handed only the development server's address.
launchForDevelopment(createPhoneParts(), process.env.EXPO_PUBLIC_DEV_SERVER, FontGate);
