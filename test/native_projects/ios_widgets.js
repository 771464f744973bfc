import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { before, it } from 'node:test';
import vm from 'node:vm';
import { transformFileAsync } from '@babel/core';
import { buildWidgetContent } from '../../extensions/widgets/widget_content.js';
import { ROOT, runNode } from '../../scripts/processes.js';
import { startPhone } from '../extensions/support/phone.js';

const require = createRequire(import.meta.url);

const LAYOUT_NAMES = ['todoLayout', 'favoritesLayout'];
const SETTINGS = { themeColor: 'rose', appearance: 'system' };
const EXPECTED_COLORS = {
    light: { page: /#FAFAFA/, accent: /#B31E55/ },
    dark: { page: /#0A0A0A/, accent: /#FF86AE/ },
};

// Runs the script that the Xcode build uses to bundle the widget extension's JavaScript runtime.
async function buildRuntime() {
    const scriptPath = path.join(
        path.dirname(require.resolve('expo-widgets/package.json')),
        'scripts/build-bundle.mjs',
    );
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'foldaway-widgets-'));
    const bundlePath = path.join(outputDirectory, 'runtime.js');
    await runNode([scriptPath, ROOT, '--bundle-output', bundlePath], {
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
    });
    const runtime = vm.createContext({ console });
    vm.runInContext(await readFile(bundlePath, 'utf8'), runtime);
    await rm(outputDirectory, { recursive: true });
    return runtime;
}

async function compileLayouts() {
    const caller = { name: 'metro', platform: 'ios', isDev: false };
    const { code } = await transformFileAsync(path.join(ROOT, 'extensions/widgets/ios_layouts.js'), {
        cwd: ROOT,
        caller,
    });
    const exports = {};
    vm.runInNewContext(code, { exports, require });
    return exports;
}

const flattenTree = (node) => [node, ...[node.props.children ?? []].flat().flatMap(flattenTree)];
const findViews = (tree, type) => flattenTree(tree).filter((node) => node.type === type);
const findModifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);
const getTexts = (tree) => findViews(tree, 'TextView').map(({ props }) => props.text);

export function defineIosWidgetTests() {
    let runtime;
    let layouts;

    before(async () => {
        [runtime, layouts] = await Promise.all([buildRuntime(), compileLayouts()]);
    });

    function renderLayout(layoutName, props, colorScheme = 'dark') {
        vm.runInContext(`globalThis.__expoWidgetLayout = ${layouts[layoutName]}`, runtime);
        return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, { colorScheme })));
    }

    it('renders each favorite as a link to its item, with "Locked" for a locked one', async (t) => {
        const { vault } = await startPhone(t, { passcode: '1234' });
        const noteId = await vault.createNote(null, { title: 'Lisbon' });
        const lockedId = await vault.createNote(null, { title: 'Card PINs' });
        const folderId = await vault.createFolder(null, 'Recipes');
        await vault.setFavorite([noteId, lockedId, folderId], true);
        await vault.lock(lockedId);

        const tree = renderLayout('favoritesLayout', buildWidgetContent(vault, SETTINGS));
        const rows = findViews(tree, 'LinkView').map((link) => [
            link.props.destination,
            [findViews(link, 'ImageView')[0].props.systemName, ...getTexts(link)],
        ]);
        assert.deepEqual(Object.fromEntries(rows), {
            [`foldaway://item/${noteId}`]: ['doc.text', 'Lisbon'],
            [`foldaway://item/${lockedId}`]: ['lock.fill', 'Locked'],
            [`foldaway://item/${folderId}`]: ['folder.fill', 'Recipes'],
        });
    });

    it('renders the small widget as a link to the to-do list', async (t) => {
        const { vault } = await startPhone(t);
        await vault.addItems(await vault.defaultList(), ['Milk', 'Eggs']);
        const tree = renderLayout('todoLayout', buildWidgetContent(vault, SETTINGS));
        assert.deepEqual(getTexts(tree), ['To-do', '2 to do']);
        assert.equal(findModifier(tree, 'widgetURL').url, 'foldaway://todo');
    });

    for (const [colorScheme, expected] of Object.entries(EXPECTED_COLORS)) {
        it(`renders the theme's ${colorScheme} colors`, () => {
            for (const layoutName of LAYOUT_NAMES) {
                const tree = renderLayout(layoutName, buildWidgetContent(null, SETTINGS), colorScheme);
                assert.match(JSON.stringify(findModifier(tree, 'containerBackground')), expected.page);
                assert.match(JSON.stringify(findViews(tree, 'ImageView')), expected.accent);
            }
        });
    }

    it('renders a hint when there are no favorites', () => {
        const tree = renderLayout('favoritesLayout', buildWidgetContent(null, SETTINGS));
        assert.deepEqual(getTexts(tree), ['Favorites', 'Star a note to pin it here']);
    });

    it('renders a placeholder for empty props', () => {
        for (const layoutName of LAYOUT_NAMES)
            assert.ok(findModifier(renderLayout(layoutName, {}), 'containerBackground'));
    });
}
