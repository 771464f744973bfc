// Native projects are generated from the root config. This one only describes the app to Metro.
export default {
    name: 'Foldaway',
    slug: 'foldaway',
    scheme: 'foldaway',
    platforms: ['ios', 'android', 'web'],
    // Expo resolves `favicon` against the working directory, which is the repository root.
    web: { output: 'single', favicon: 'public/icons/192.png' },
};
