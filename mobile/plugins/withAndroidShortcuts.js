const { AndroidConfig, XML, withAndroidManifest } = require('expo/config-plugins');
const { LANGUAGES, deviceTexts } = require('./deviceTexts');
const { ANDROID_RES, withFiles } = require('./files');
const SHORTCUTS = require('./shortcuts.json');

const FEATURE = 'actions.intent.OPEN_APP_FEATURE';
const META_NAME = 'android.app.shortcuts';

const android = (values) => ({
  $: Object.fromEntries(Object.entries(values).map(([name, value]) => [`android:${name}`, value])),
});

const shortcut = (scheme, { id, path }) => ({
  ...android({ shortcutId: id, icon: '@mipmap/ic_launcher', shortcutShortLabel: `@string/shortcut_${id}` }),
  // No class is named, because choosing the second icon disables the main activity.
  intent: android({ action: 'android.intent.action.VIEW', data: `${scheme}://${path}` }),
  'capability-binding': {
    ...android({ key: FEATURE }),
    'parameter-binding': android({ key: 'feature', value: `@string/shortcut_${id}` }),
  },
});

const shortcutsXml = (scheme) =>
  XML.format({
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: android({ name: FEATURE }),
      shortcut: SHORTCUTS.map((entry) => shortcut(scheme, entry)),
    },
  });

const stringsXml = (strings) =>
  XML.format({ resources: { string: Object.entries(strings).map(([name, _]) => ({ $: { name }, _ })) } });

function stringsFile(language) {
  const { shortcuts, widget } = deviceTexts(language);
  const labels = Object.fromEntries(SHORTCUTS.map(({ id }) => [`shortcut_${id}`, shortcuts[id]]));
  // The widget's library writes its English description.
  return language === 'en'
    ? [`${ANDROID_RES}/values/shortcuts.xml`, stringsXml(labels)]
    : [
        `${ANDROID_RES}/values-${language}/shortcuts.xml`,
        stringsXml({ ...labels, widget_plans_description: widget }),
      ];
}

/** Launcher shortcuts, which Google Assistant can also open by name. */
module.exports = function withAndroidShortcuts(config) {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    for (const launcher of [main, ...(application['activity-alias'] ?? [])]) {
      const others = (launcher['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_NAME);
      launcher['meta-data'] = [...others, android({ name: META_NAME, resource: '@xml/shortcuts' })];
    }
    return mod;
  });
  return withFiles(config, 'android', () => ({
    [`${ANDROID_RES}/xml/shortcuts.xml`]: shortcutsXml(config.scheme),
    ...Object.fromEntries(LANGUAGES.map(stringsFile)),
  }));
};
