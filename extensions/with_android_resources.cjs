const { cp } = require('node:fs/promises');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

// Copies `sourceDirectory` into the Android project's res directory, whose path `writeGeneratedFiles` receives.
module.exports = function withAndroidResources(config, sourceDirectory, writeGeneratedFiles) {
    return withDangerousMod(config, [
        'android',
        async (mod) => {
            const outputDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
                mod.modRequest.projectRoot,
            );
            await cp(sourceDirectory, outputDirectory, { recursive: true });
            await writeGeneratedFiles?.(outputDirectory);
            return mod;
        },
    ]);
};
