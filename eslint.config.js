import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const CORE = ['vault', 'sync', 'transfer', 'session'];
const SCREENS = ['theme', 'components', 'pages', 'navigation'];
const ENTRY = ['device', 'extensions', 'launch.js'];

// What each part of the project may import, besides itself and packages. Nothing here may import dev/.
const MAY_IMPORT = {
    server: [],
    vault: [],
    sync: ['vault'],
    transfer: ['vault'],
    session: CORE,
    theme: [...CORE, 'components'],
    components: [...CORE, 'theme'],
    pages: [...CORE, 'theme', 'components'],
    navigation: [...CORE, ...SCREENS],
    'App.js': [...CORE, ...SCREENS],
    'launch.js': ['App.js', 'session'],
    extensions: ['vault', 'session', 'theme'],
    device: ['vault', 'sync', 'extensions'],
    'index.js': ENTRY,
    'index.web.js': ENTRY,
    scripts: [],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: [...Object.keys(MAY_IMPORT), 'dev', 'test', 'bench'].filter(
        (part) => part !== target && !allowed.includes(part),
    ),
    message: 'Imports run one way: see MAY_IMPORT in eslint.config.js.',
}));

const WEAK_RANDOM = {
    selector: 'Identifier[name=/^getRandomBytes/]',
    message: 'getRandomBytes falls back to Math.random in development. Use getRandomValues.',
};

// Browsers and Node have these, so no test detects them. Hermes in React Native 0.86 does not.
const BUILT_INS_MISSING_IN_HERMES = [
    { property: 'toSorted' },
    { property: 'throwIfAborted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Iterator' },
    { object: 'Uint8Array', property: 'fromBase64' },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
    expo,
    prettier,
    {
        languageOptions: { ecmaVersion: 'latest' },
        rules: {
            'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'no-restricted-syntax': ['error', WEAK_RANDOM],
            'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand it in from dev/ instead.' }],
        },
    },
    {
        files: CORE.map((folder) => `${folder}/**`),
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        { regex: '^@?(react|expo)\\b', message: 'This folder runs in plain Node too.' },
                    ],
                },
            ],
        },
    },
    {
        files: [...CORE, ...SCREENS, 'device', 'extensions'].map((directory) => `${directory}/**`),
        ignores: ['device/desktop/**'],
        rules: { 'no-restricted-properties': ['error', ...BUILT_INS_MISSING_IN_HERMES] },
    },
    {
        files: ['{server,scripts,dev,test,bench}/**', '**/*.cjs'],
        languageOptions: { globals: globals.node },
        rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
    },
    { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
    // A Playwright fixture hands its value to a function named `use`, which is not React's.
    { files: ['test/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
