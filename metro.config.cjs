const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inline requires, a launch evaluates only the modules that the first screen uses. They also reorder
// module side effects, so they are enabled only on the platform whose bundle the tests run.
config.transformer.getTransformOptions = async (entryFiles, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
