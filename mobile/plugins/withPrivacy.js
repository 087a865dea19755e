const { AndroidConfig, XML, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');
const { ANDROID_RES, withFiles } = require('./files');

const nothing = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** Keeps children's data on the device, and takes out the push entitlement that libraries add unasked. */
module.exports = function withPrivacy(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  // From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backup';
    return mod;
  });
  return withFiles(config, 'android', () => ({
    [`${ANDROID_RES}/xml/no_backup.xml`]: XML.format({
      'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing },
    }),
  }));
};
