module.exports = ({ name }) => ({
    type: 'watch',
    name: 'FoldawayWatch',
    displayName: name,
    bundleIdentifier: '.watchkitapp',
    deploymentTarget: '10.0',
    icon: '../../../assets/icon.png',
    frameworks: ['WatchConnectivity'],
});
