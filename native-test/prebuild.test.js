import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { after, test } from 'node:test';
import { SCHEME } from '@school-pickup/core/links';
import { API_URL, TEAM_ID, prebuild } from './support/prebuild.js';

const APP_ID = 'org.schoolpickup.app';
const GROUPS = 'com.apple.security.application-groups';
const INTENTS = [
  'GetChildPlan',
  'GetFamilyPlans',
  'GetDeadline',
  'ReadRoutine',
  'PrepareChange',
  'ApplyPreset',
  'CallSchool',
];

const [plain, withFirebase] = await Promise.all([
  prebuild(),
  prebuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
  }),
]);
after(() => [plain, withFirebase].forEach(({ folder }) => rmSync(folder, { recursive: true })));

const named = (nodes = []) => nodes.map(({ $ }) => $['android:name']);
const filesIn = (target, phase) =>
  target.props.buildPhases
    .filter(({ props }) => props.isa === phase)
    .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path));

for (const [variant, app] of Object.entries({ 'without Firebase': plain, 'with Firebase': withFirebase })) {
  const { SchoolPickup: phone, PickupWatch: watch } = app.targets;

  test(`${variant}: prebuild prints its steps and no warning`, () => {
    assert.deepEqual(
      app.output
        .trim()
        .split('\n')
        .filter((line) => !/^[-✔√] /.test(line)),
      [],
    );
  });

  test(`${variant}: each platform links one widget library, since two clash on Android`, () => {
    assert.deepEqual(
      app.linked.map((names) => names.filter((name) => name.includes('widget'))),
      [['expo-widgets'], ['react-native-android-widget']],
    );
  });

  test(`${variant}: iOS starts in Expo's scene delegate, which hands links to the app delegate`, () => {
    const { UISceneConfigurations } = app.plist('ios/SchoolPickup/Info.plist').UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    const delegate = app.read('ios/SchoolPickup/AppDelegate.swift');
    assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.match(delegate, /super\.application\(app, open: url/);
    assert.doesNotMatch(delegate, /startReactNative/);
  });

  test(`${variant}: four Apple targets, each inside its own host`, () => {
    const bundleId = (target) => target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER');
    assert.deepEqual(
      Object.values(app.targets).map(bundleId).sort(),
      ['', '.watch', '.watch.complications', '.widgets'].map((suffix) => APP_ID + suffix),
    );
    assert.deepEqual(filesIn(phone, 'PBXCopyFilesBuildPhase').sort(), [
      'ExpoWidgetsTarget.appex',
      'PickupWatch.app',
    ]);
    assert.deepEqual(filesIn(watch, 'PBXCopyFilesBuildPhase'), ['PickupComplications.appex']);
    for (const target of [phone, watch, app.targets.PickupComplications]) {
      assert.ok(target.props.fileSystemSynchronizedGroups.some(({ props }) => props.path === '_shared'));
    }
    assert.match(app.read('ios/ExpoWidgetsTarget/Plans.swift'), /\.systemMedium.*\.accessoryRectangular/);
  });

  test(`${variant}: every Apple target has the app group and no other entitlement`, () => {
    for (const target of Object.values(app.targets)) {
      const entitlements = app.plist(`ios/${target.getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS')}`);
      assert.deepEqual({ ...entitlements }, { [GROUPS]: [`group.${APP_ID}`] });
    }
  });

  test(`${variant}: the watch runs alone, with the backend's address`, () => {
    const info = app.plist('targets/watch/Info.plist');
    assert.deepEqual([info.WKRunsIndependentlyOfCompanionApp, info.PickupApiAddress], [true, API_URL]);
    assert.equal(info.PickupPhrases.es.password, 'Contraseña');
    assert.equal(info.PickupPhrases.en.offline, "You're offline. Nothing was sent.");
  });

  test(`${variant}: iOS has the scheme and Spanish, and asks for nothing`, () => {
    const info = app.plist('ios/SchoolPickup/Info.plist');
    assert.ok(info.CFBundleURLTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes(SCHEME)));
    assert.deepEqual(info.CFBundleLocalizations, ['en', 'es']);
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
    assert.deepEqual(
      Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
      [],
    );
  });

  test(`${variant}: the seven intents are compiled into the app, each with a shortcut`, () => {
    const swift = filesIn(phone, 'PBXSourcesBuildPhase')
      .map((file) => app.read(`ios/${file}`))
      .join();
    for (const intent of INTENTS) {
      assert.match(swift, new RegExp(`struct ${intent}: AppIntent`));
      assert.match(swift, new RegExp(`intent: ${intent}\\(\\)`));
    }
    assert.match(app.read('ios/SchoolPickup/AppDelegate.swift'), /Voice\.start\(\)/);
    const tables = filesIn(phone, 'PBXResourcesBuildPhase').filter((file) => file.endsWith('.strings'));
    assert.equal(tables.filter((file) => existsSync(app.path(`ios/${file}`))).length, 4);
    assert.match(app.read('ios/SchoolPickup/Voice/es.lproj/Localizable.strings'), /^"Date" = "Fecha";$/m);
  });

  test(`${variant}: both Android launcher entries have the scheme and the shortcuts`, async () => {
    const [application] = (await app.xml('AndroidManifest.xml')).manifest.application;
    const launchers = [...application.activity, ...application['activity-alias']];
    assert.deepEqual(named(launchers), ['.MainActivity', '.MainActivityBus']);
    for (const launcher of launchers) {
      assert.deepEqual(named(launcher['meta-data']), ['android.app.shortcuts']);
      assert.ok(launcher['intent-filter'].some(({ data }) => data?.[0].$['android:scheme'] === SCHEME));
    }
    assert.deepEqual(named(application.receiver), ['.widget.Plans']);
    assert.ok(existsSync(app.path('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher_bus.xml')));

    const { shortcut } = (await app.xml('res/xml/shortcuts.xml')).shortcuts;
    assert.equal(shortcut.length, 5);
    for (const folder of ['values', 'values-es']) {
      const labels = (await app.xml(`res/${folder}/shortcuts.xml`)).resources.string.map(
        ({ $ }) => `@string/${$.name}`,
      );
      for (const { $ } of shortcut) assert.ok(labels.includes($['android:shortcutShortLabel']));
    }
  });

  test(`${variant}: Android asks for exact alarms and backs nothing up`, async () => {
    const { manifest } = await app.xml('AndroidManifest.xml');
    assert.deepEqual(
      named(manifest['uses-permission'].filter(({ $ }) => !$['tools:node'])),
      ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'].map((name) => `android.permission.${name}`),
    );
    const { $ } = manifest.application[0];
    assert.deepEqual(
      [$['android:allowBackup'], $['android:dataExtractionRules']],
      ['false', '@xml/no_backup'],
    );
    assert.match(
      app.read('android/app/src/main/res/xml/no_backup.xml'),
      /<device-transfer>\s*<exclude domain="root"/,
    );
  });

  test(`${variant}: Crashlytics is built in only with its files`, () => {
    const signs = [
      ...app.linked.map((names) => names.includes('@react-native-firebase/crashlytics')),
      app.read('ios/SchoolPickup/AppDelegate.swift').includes('FirebaseApp.configure()'),
      app.read('ios/Podfile.properties.json').includes('"dynamic"'),
      app.read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
    ];
    assert.deepEqual(
      signs,
      signs.map(() => app === withFirebase),
    );
  });
}

test('the second icon is named for the phone app alone, and no icon has an alpha channel', () => {
  const iconsIn = ({ props }) =>
    props.buildConfigurations.map(
      (build) => build.props.buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES,
    );
  assert.deepEqual(iconsIn(plain.projectSettings), [undefined, undefined]);
  for (const [name, { props }] of Object.entries(plain.targets)) {
    const icons = name === 'SchoolPickup' ? ['Bus'] : undefined;
    assert.deepEqual(iconsIn(props.buildConfigurationList), [icons, icons], name);
  }
  const [COLOUR_TYPE_AT, RGB] = [25, 2];
  for (const icon of ['AppIcon', 'Bus']) {
    const folder = `ios/SchoolPickup/Images.xcassets/${icon}.appiconset`;
    const [{ filename }] = JSON.parse(plain.read(`${folder}/Contents.json`)).images;
    assert.equal(readFileSync(plain.path(`${folder}/${filename}`))[COLOUR_TYPE_AT], RGB, icon);
  }
});

test("Android opens on the app's own splash, and stays light", () => {
  const values = (name) => plain.read(`android/app/src/main/res/values/${name}.xml`);
  assert.match(values('styles'), /"windowSplashScreenAnimatedIcon">@drawable\/splashscreen_logo/);
  assert.match(values('colors'), /"splashscreen_background">#4f46e5/);
  assert.match(values('strings'), /"expo_system_ui_user_interface_style"[^>]*>light</);
});

test("the Android widget's pictures are served only with the phone's own random key", () => {
  assert.match(
    plain.read('android/build.gradle'),
    /android-widget'\)\.android\.sourceSets\.main\.java\.srcDirs = \[file\('widget-sources'\)\]/,
  );
  const provider = plain.read(
    'android/widget-sources/com/reactnativeandroidwidget/RNWidgetImageProvider.java',
  );
  assert.match(
    provider,
    /if \(!pictureKey.*getQueryParameter\("key"\)\)\) throw [^]*ParcelFileDescriptor\.open/,
  );
  assert.match(provider, /appendQueryParameter\("key", pictureKey\(context\)\)\s*\.build\(\)/);
  assert.match(provider, /MODE_PRIVATE[^]*randomUUID/);
});

test('every target has the team and the build number', () => {
  const { SchoolPickup: phone, ...embedded } = plain.targets;
  assert.equal(phone.getDefaultBuildSetting('DEVELOPMENT_TEAM'), TEAM_ID);
  assert.equal(plain.plist('ios/SchoolPickup/Info.plist').CFBundleVersion, '7');
  for (const target of Object.values(embedded)) {
    const settings = ['DEVELOPMENT_TEAM', 'CURRENT_PROJECT_VERSION'];
    assert.deepEqual(
      settings.map((name) => String(target.getDefaultBuildSetting(name))),
      [TEAM_ID, '7'],
    );
  }
  assert.match(plain.read('android/app/build.gradle'), /versionCode 7\n/);
});

test('a release is refused with no address, an unencrypted one, or another than the watch has', async () => {
  const isRefused = (platform, EXPO_PUBLIC_API_URL, reason) =>
    assert.rejects(
      plain.bundleRelease(platform, { EXPO_PUBLIC_API_URL, CONFIGURATION: 'Release' }),
      (error) => {
        assert.match(error.stdout + error.stderr, reason);
        return true;
      },
    );
  await isRefused('android', '', /HTTPS address in EXPO_PUBLIC_API_URL, which is not set/);
  await isRefused('ios', 'http://pickup.example.org', /HTTPS address .* which is "http:/);
  await isRefused('ios', 'https://other.example.org', /watch app was not prebuilt for https:\/\/other/);
});
