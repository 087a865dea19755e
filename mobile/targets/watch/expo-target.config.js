module.exports = (config) => ({
  type: 'watch',
  name: 'PickupWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/original.png',
  // indigo-400, since a watch's ground is black.
  colors: { $accent: '#818cf8' },
  entitlements: { 'com.apple.security.application-groups': [config.extra.appGroup] },
});
