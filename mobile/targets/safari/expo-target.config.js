/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = config => ({
    type: 'safari',
    name: 'Capture',
    displayName: config.name,
    deploymentTarget: '16.4',
    entitlements: { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] },
});
