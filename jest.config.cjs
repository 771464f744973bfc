// Jest runs the tests that need React Native, once with the iOS preset and once with the Android preset.
const createProject = (platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.jest.js'],
    roots: ['<rootDir>/test/native'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            {
                configFile: require.resolve('./test/native/babel.config.cjs'),
                caller: { name: 'metro', bundler: 'metro', platform },
            },
        ],
    },
    // zip.js exports these files only under the "import" condition, which Metro sets and Jest does not.
    moduleNameMapper: { '^(@zip\\.js/zip\\.js/lib/.*)$': '<rootDir>/node_modules/$1' },
    // Many packages ship only ES modules, so this lists the large CommonJS ones instead.
    transformIgnorePatterns: [
        '/node_modules/(@babel|@legendapp|@testing-library|axios|hash-wasm|react|react-test-renderer|scheduler)/',
        '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
        '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
});

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 120_000 };
