module.exports = ({ ios, name }) => ({
    type: 'share',
    name: 'FoldawayShare',
    displayName: name,
    bundleIdentifier: '.share',
    deploymentTarget: '16.4',
    entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
