// Redraws every icon from assets/mark.svg: node dev/draw_icons.js
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/browser/support/chromium.js';

const MARK = readFileSync('assets/mark.svg', 'utf8');

// `scale` is the mark's share of the width, and `radius` that of the tile behind it, both in percent.
// Android's masks keep only a circle in the middle, so its marks are smaller.
const ICONS = {
    'assets/icon.png': { size: 1024, scale: 62, radius: 0 },
    'assets/adaptive_icon.png': { size: 1024, scale: 42 },
    'assets/monochrome_icon.png': { size: 1024, scale: 42, colors: '--page: #FFF; --fold: #FFF8' },
    'assets/splash_dark.png': { size: 1024, scale: 70 },
    'assets/splash_light.png': { size: 1024, scale: 70, colors: '--page: #0B5FBF; --fold: #5AAEFF' },
    'public/icons/192.png': { size: 192, scale: 66, radius: 22 },
    'public/icons/512.png': { size: 512, scale: 66, radius: 22 },
    'public/icons/maskable.png': { size: 512, scale: 56, radius: 0 },
};

function draw({ scale, radius, colors = '' }) {
    const margin = (100 - scale) / 2;
    const tile = radius === undefined ? '' : `<rect width="100" height="100" rx="${radius}" fill="#0A0A0A"/>`;
    const mark = `<svg x="${margin}" y="${margin}" width="${scale}" height="${scale}">${MARK}</svg>`;
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" style="${colors}">${tile}${mark}</svg>`;
}

writeFileSync('public/favicon.svg', draw({ scale: 78, radius: 22 }));

const browser = await chromium.launch(launchOptions);
for (const [path, icon] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(`<body style="margin: 0">${draw(icon)}</body>`);
    await page.screenshot({ path, omitBackground: true });
}
await browser.close();
