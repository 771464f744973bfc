module.exports = {
    presets: ['babel-preset-expo'],
    // Jest's CommonJS runtime does not support import().
    plugins: ['@babel/plugin-transform-dynamic-import'],
    overrides: [
        {
            // With lazy imports, Jest transforms only the package modules that a test executes.
            test: /node_modules/,
            presets: [['babel-preset-expo', { lazyImports: () => true, reanimated: false }]],
        },
    ],
};
