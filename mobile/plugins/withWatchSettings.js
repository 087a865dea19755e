const { XML } = require('expo/config-plugins');
const { WATCH_TEXTS } = require('./deviceTexts');
const { withFiles } = require('./files');

const WATCH_PLIST = 'targets/watch/Info.plist';

const backendAddress = () => process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';

function plistValue(value) {
  if (typeof value === 'boolean') return `<${value}/>`;
  if (typeof value === 'string') return XML.format({ string: value });
  const pairs = Object.entries(value).map(([key, inner]) => `<key>${key}</key>${plistValue(inner)}\n`);
  return `<dict>\n${pairs.join('')}</dict>`;
}

const plist = (values) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<plist version="1.0">${plistValue(values)}</plist>\n`;

/** Writes the watch targets' Info.plist files. The watch gets the backend's address here, not from the phone. */
function withWatchSettings(config) {
  const shared = { PickupAppGroup: config.extra.appGroup, PickupPhrases: WATCH_TEXTS };
  return withFiles(config, 'ios', () => ({
    [WATCH_PLIST]: plist({
      ...shared,
      PickupApiAddress: backendAddress(),
      WKRunsIndependentlyOfCompanionApp: true,
    }),
    'targets/watch-complications/Info.plist': plist({
      ...shared,
      NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
    }),
  }));
}

module.exports = { default: withWatchSettings, WATCH_PLIST, backendAddress, plistValue };
