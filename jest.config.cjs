// Jest runs what needs React Native, once as an iPhone and once as an Android phone.
const projectFor = (platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.jest.js'],
    roots: ['<rootDir>/test/native'],
    // So many packages ship only as ES modules that it is shorter to name the large ones that don't.
    transformIgnorePatterns: [
        '/node_modules/(@babel|@testing-library|axios|hash-wasm|react|react-test-renderer|scheduler)/',
        '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
