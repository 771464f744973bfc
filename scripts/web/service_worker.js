import path from 'node:path';
import { generateSW } from 'workbox-build';

// The worker keeps the app's own files, all of them, and never touches a call to the API.
export async function addServiceWorker(dist) {
    const { warnings } = await generateSW({
        swDest: path.join(dist, 'sw.js'),
        globDirectory: dist,
        globPatterns: ['**/*'],
        globIgnores: ['**/*.{br,gz}', 'metadata.json'],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [/^\/health$/],
        // The first visit can then go offline too, and still load what comes on demand.
        clientsClaim: true,
        cleanupOutdatedCaches: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        mode: 'production',
    });
    // A warning means that a file was left out, and would be missing offline.
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
