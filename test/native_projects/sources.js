import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { it } from 'node:test';
import { Language, Parser } from 'web-tree-sitter';
import { ROOT } from '../../scripts/processes.js';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');

function findErrorLines(node) {
    if (node.isError || node.isMissing) return [node.startPosition.row + 1];
    return node.children.filter((child) => child.hasError).flatMap(findErrorLines);
}

async function createParser(language) {
    await Parser.init();
    const grammar = await Language.load(
        require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`),
    );
    return new Parser().setLanguage(grammar);
}

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

export function defineSourceTests(project) {
    const files = ['extensions', 'device', 'ios', 'android'].flatMap((directory) =>
        readdirSync(project.resolvePath(directory), { recursive: true }).map((file) =>
            path.join(directory, file),
        ),
    );
    const findFiles = (...extensions) => files.filter((file) => extensions.includes(path.extname(file)));

    for (const [language, extension] of Object.entries({ swift: '.swift', kotlin: '.kt' })) {
        it(`has no syntax error in any ${extension} file`, async () => {
            const parser = await createParser(language);
            assert.ok(
                parser.parse('class Invalid { (').rootNode.hasError,
                'the parser accepts invalid source',
            );
            assert.notEqual(findFiles(extension).length, 0);
            const errors = [];
            for (const file of findFiles(extension)) {
                const { rootNode } = parser.parse(await project.readText(file));
                if (rootNode.hasError) errors.push(`${file}:${findErrorLines(rootNode)}`);
            }
            assert.deepEqual(errors, []);
        });
    }

    it('has only well-formed XML and property lists', async () => {
        for (const file of findFiles('.xml', '.plist', '.entitlements')) {
            await assert.doesNotReject(XML.parseXMLAsync(await project.readText(file)), file);
        }
    });

    it("imports only Foundation in the watch's message and queue logic", async () => {
        const logicFiles = findFiles('.swift').filter(
            (file) => path.basename(path.dirname(file)) === 'Logic',
        );
        const sources = await Promise.all(logicFiles.map((file) => project.readText(file)));
        assert.deepEqual([...new Set(findCaptures(sources.join('\n'), /^import (.+)/gm))], ['Foundation']);
    });

    it('defines exactly the module functions and events that JavaScript uses', async () => {
        const script = readFileSync(path.join(ROOT, 'device/phone/extension_parts.js'), 'utf8');
        const modules = [...script.matchAll(/const (\w+) = requireNativeModule\('(\w+)'\)/g)];
        assert.equal(modules.length, 3);
        for (const [, variableName, moduleName] of modules) {
            const source = await project.readText(
                findFiles('.swift', '.kt').find((file) => path.parse(file).name === moduleName),
            );
            const usedNames = findCaptures(
                script,
                new RegExp(`${variableName}\\.(?:addListener\\(')?(\\w+)`, 'g'),
            );
            assert.deepEqual(findCaptures(source, /(?:Function|Events)\("(\w+)"\)/g), usedNames);
        }
    });
}
