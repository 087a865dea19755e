// The folder must sort after `watch`, or this target is made first and lands in the phone app.
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'PickupComplications',
  displayName: config.name,
  bundleIdentifier: '.watch.complications',
  deploymentTarget: '10.0',
  entitlements: { 'com.apple.security.application-groups': [config.extra.appGroup] },
});
