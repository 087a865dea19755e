const { XML } = require('expo/config-plugins');
const { withFiles } = require('./files');

function plistValue(value) {
  if (typeof value === 'boolean') return `<${value}/>`;
  if (typeof value === 'string') return XML.format({ string: value });
  const pairs = Object.entries(value).map(([key, inner]) => `<key>${key}</key>${plistValue(inner)}\n`);
  return `<dict>\n${pairs.join('')}</dict>`;
}

const plist = (values) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<plist version="1.0">${plistValue(values)}</plist>\n`;

/** Writes the watch targets' Info.plist files. The watch gets the backend's address here, not from the phone. */
module.exports = function withWatchSettings(config) {
  const shared = { PickupAppGroup: config.extra.appGroup };
  return withFiles(config, 'ios', () => ({
    'targets/watch/Info.plist': plist({
      ...shared,
      PickupApiAddress: process.env.EXPO_PUBLIC_API_URL?.trim() ?? '',
      WKRunsIndependentlyOfCompanionApp: true,
    }),
    'targets/watch-complications/Info.plist': plist({
      ...shared,
      NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
    }),
  }));
};
