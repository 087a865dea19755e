// react-native-android-widget gives the launcher its pictures through an exported provider that checks no
// caller, at addresses that any app can guess. Gradle compiles an edited copy of the library's sources,
// in which each address also holds a random key that is made on the phone and shown only to the launcher.
const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { withProjectBuildGradle } = require('expo/config-plugins');
const { insertBefore, withFiles } = require('./files');

const LIBRARY = 'react-native-android-widget';
const SOURCES = path.join(path.dirname(require.resolve(`${LIBRARY}/package.json`)), 'android/src/main/java');
const COPY = 'widget-sources';
const PROVIDER = path.join('android', COPY, 'com/reactnativeandroidwidget/RNWidgetImageProvider.java');

/** The code to add, by the line of the provider that it goes before. */
const PROVIDER_EDITS = {
  'String fileName = uri.getLastPathSegment();':
    'if (!pictureKey(getContext()).equals(uri.getQueryParameter("key"))) throw new FileNotFoundException();',
  '.build();': '.appendQueryParameter("key", pictureKey(context))',
  'static Uri getImageUri(': `private static synchronized String pictureKey(Context context) {
        android.content.SharedPreferences saved = context.getSharedPreferences("widget_pictures", Context.MODE_PRIVATE);
        if (!saved.contains("key")) saved.edit().putString("key", java.util.UUID.randomUUID().toString()).commit();
        return saved.getString("key", null);
    }`,
};

const COMPILE_THE_COPY = `project(':${LIBRARY}').plugins.withId('com.android.library') {
  project(':${LIBRARY}').android.sourceSets.main.java.srcDirs = [file('${COPY}')]
}`;

function editedSources() {
  const names = readdirSync(SOURCES, { recursive: true }).filter((name) => name.endsWith('.java'));
  const files = Object.fromEntries(
    names.map((name) => [path.join('android', COPY, name), readFileSync(path.join(SOURCES, name), 'utf8')]),
  );
  for (const [line, code] of Object.entries(PROVIDER_EDITS)) {
    files[PROVIDER] = insertBefore(files[PROVIDER], line, code);
  }
  return files;
}

module.exports = function withWidgetPictures(config) {
  config = withFiles(config, 'android', editedSources);
  return withProjectBuildGradle(config, (mod) => {
    const gradle = mod.modResults;
    gradle.contents = insertBefore(gradle.contents, 'apply plugin: "expo-root-project"', COMPILE_THE_COPY);
    return mod;
  });
};
