// Native projects are made from the root's config. This one only names the app for Metro.
export default {
    name: 'Foldaway',
    slug: 'foldaway',
    scheme: 'foldaway',
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../assets/icon.png' },
};
