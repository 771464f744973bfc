import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { DomUtils, parseDocument } from 'htmlparser2';
import { parseLink } from '../../extensions/links/links.js';
import { ROOT } from '../../scripts/processes.js';

const PERMISSION_PURPOSES = {
    ACCESS_NETWORK_STATE: 'syncing on reconnect',
    CAMERA: 'scanning a linking code',
    DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which hides the app in Recents and fails to load without it',
    INTERNET: 'sync',
    RECORD_AUDIO: 'dictation',
    USE_BIOMETRIC: 'app lock',
    USE_FINGERPRINT: 'app lock before Android 9',
};

const readXml = (file) => parseDocument(readFileSync(file, 'utf8'), { xmlMode: true });
const findElements = (tagName, nodes) => DomUtils.getElementsByTagName(tagName, nodes);
const getAttributes = (tagName, attribute, nodes) =>
    findElements(tagName, nodes).map(({ attribs }) => attribs[`android:${attribute}`]);
const getName = (element) => element.attribs['android:name'];

// Gradle merges these into the app's manifest.
function readLibraryManifests() {
    const { packages } = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
    return Object.keys(packages)
        .map((packageDirectory) => path.join(ROOT, packageDirectory, 'android/src/main'))
        .flatMap((directory) => [
            path.join(directory, 'AndroidManifest.xml'),
            path.join(directory, 'AndroidManifestNew.xml'),
        ])
        .filter(existsSync)
        .map(readXml);
}

export function defineAndroidTests(project) {
    const resolveMainPath = (file) => project.resolvePath('android/app/src/main', file);
    const manifest = readXml(resolveMainPath('AndroidManifest.xml'));
    const allManifests = [manifest, ...readLibraryManifests()];
    const activities = findElements('activity', manifest);
    const shortcuts = readXml(resolveMainPath('res/xml/shortcuts.xml'));
    const findIntentFilter = (action) =>
        findElements('intent-filter', activities).find((filter) =>
            getAttributes('action', 'name', filter).includes(action),
        );

    it('requests, with its libraries, only the permissions that it uses', () => {
        const declarations = findElements('uses-permission', allManifests);
        const removedNames = declarations
            .filter(({ attribs }) => attribs['tools:node'] === 'remove')
            .map(getName);
        const actual = new Set(declarations.map(getName).filter((name) => !removedNames.includes(name)));
        const expected = Object.keys(PERMISSION_PURPOSES).map((name) => `android.permission.${name}`);
        assert.deepEqual([...actual].sort(), expected);
    });

    it('exports only its main activity', () => {
        const components = DomUtils.findAll(
            ({ attribs }) => attribs['android:exported'] === 'true',
            allManifests,
        );
        assert.deepEqual(components.map(getName), ['.MainActivity']);
    });

    it('registers a receiver for each widget provider class', async () => {
        const source = await project.readText('extensions/widgets/kotlin/WidgetProviders.kt');
        const [, packageName] = /^package (.+)/.exec(source);
        const classNames = [...source.matchAll(/^class (\w+)/gm)].map(([, name]) => `${packageName}.${name}`);
        const receivers = findElements('receiver', manifest);
        assert.deepEqual(receivers.map(getName), classNames);
        assert.deepEqual(getAttributes('meta-data', 'resource', receivers), [
            '@xml/widget_todo',
            '@xml/widget_favorites',
        ]);
    });

    it("compiles the widgets' Kotlin sources", async () => {
        assert.match(
            await project.readText('android/gradle.properties'),
            /watchedDirectories=.*widgets\/kotlin/,
        );
    });

    it('handles foldaway:// links', () => {
        assert.deepEqual(getAttributes('data', 'scheme', findIntentFilter('android.intent.action.VIEW')), [
            'foldaway',
        ]);
    });

    it('accepts shared text', () => {
        assert.deepEqual(getAttributes('data', 'mimeType', findIntentFilter('android.intent.action.SEND')), [
            'text/plain',
        ]);
    });

    it('declares the "New note" and "New to-do" shortcuts', () => {
        assert.deepEqual(getAttributes('meta-data', 'resource', activities), ['@xml/shortcuts']);
        const urls = getAttributes('intent', 'data', findElements('shortcut', shortcuts));
        assert.deepEqual(
            urls.map((url) => parseLink(url).action),
            ['new-note', 'new-todo'],
        );
    });

    it('binds each shortcut to an assistant capability that passes the spoken text', () => {
        assert.deepEqual(
            getAttributes('capability-binding', 'key', shortcuts),
            getAttributes('capability', 'name', shortcuts),
        );
        const links = getAttributes('url-template', 'value', shortcuts)
            .filter((template) => template.endsWith('{?text}'))
            .map((template) => parseLink(template.replace('{?text}', '?text=Buy%20milk')));
        assert.deepEqual(links, [
            { action: 'new-note', title: '', body: 'Buy milk' },
            { action: 'new-todo', text: 'Buy milk' },
        ]);
    });

    it('defines every resource that the widgets and shortcuts reference', () => {
        const files = readdirSync(resolveMainPath('res'), { recursive: true }).filter((file) =>
            file.endsWith('.xml'),
        );
        const documents = files.map((file) => readXml(resolveMainPath(`res/${file}`)));
        const definitions = [
            ...files.map((file) => `@${path.dirname(file)}/${path.basename(file, '.xml')}`),
            ...['string', 'color'].flatMap((type) =>
                findElements(type, documents).map(({ attribs }) => `@${type}/${attribs.name}`),
            ),
        ];
        const references = DomUtils.findAll(() => true, [manifest, ...documents])
            .flatMap(({ attribs }) => Object.values(attribs))
            .filter((value) => /^@\w+\/(widget|shortcut)\w*$/.test(value));
        assert.notEqual(references.length, 0);
        assert.deepEqual(
            references.filter((reference) => !definitions.includes(reference)),
            [],
        );
    });
}
