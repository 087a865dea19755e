const { LANGUAGES, deviceTexts } = require('./plugins/deviceTexts');
const { firebaseFiles, hasFirebase } = require('./plugins/firebase');

const NAME = 'School Pickup';
const SCHEME = 'schoolpickup';
const INDIGO = '#4f46e5';
const appId = process.env.APP_ID || 'org.schoolpickup.app';
const appGroup = `group.${appId}`;

// The stores want a higher number with each upload.
const buildNumber = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(buildNumber))
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 999999999.');

const icon = (name) => `./assets/icons/${name}.png`;
const adaptiveIcon = (name) => ({ foregroundImage: icon(`${name}-foreground`), backgroundColor: INDIGO });
const secondIcon = { name: 'Bus', ios: icon('bus'), android: adaptiveIcon('bus') };

// `src/widgets` draws the widget of this name.
const widget = { name: 'Plans', description: deviceTexts('en').widget };

const iosWidget = {
  ...widget,
  displayName: NAME,
  ios: {
    supportedFamilies: [
      'systemSmall',
      'systemMedium',
      'systemLarge',
      'accessoryRectangular',
      'accessoryInline',
    ],
  },
};

const androidWidget = {
  ...widget,
  label: NAME,
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60_000,
};

const FIREBASE_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
// React Native Firebase fetches its SDK with Swift Package Manager, which needs dynamic frameworks.
const FIREBASE_PROPERTIES = { useFrameworks: 'dynamic' };

// Leave the watch's plugin out when only JavaScript is bundled, since it warns of a missing Apple team.
const onlyBundling = ['start', 'export', 'export:embed'].includes(process.argv[2]);

module.exports = {
  name: NAME,
  slug: 'school-pickup',
  version: require('./package.json').version,
  scheme: SCHEME,
  userInterfaceStyle: 'light',
  icon: icon('original'),
  extra: { appGroup },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: { PickupAppGroup: appGroup, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: adaptiveIcon('original'),
    googleServicesFile: firebaseFiles.android,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    // The second icon's launcher entry copies these filters, and links would not reach it without.
    intentFilters: [{ action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: SCHEME }] }],
  },
  web: { output: 'single', bundler: 'metro', favicon: icon('favicon') },
  // A plugin edits a file after the plugins listed below it, so ours come first.
  plugins: [
    './plugins/withPrivacy',
    './plugins/withAndroidShortcuts',
    './plugins/withVoice',
    './plugins/withWatchSettings',
    './plugins/withWidgetPictures',
    ['./plugins/withSecondIcon', secondIcon],
    // iOS 27 ends an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(hasFirebase && FIREBASE_PROPERTIES) } }],
    ['expo-splash-screen', { image: icon('original-foreground'), imageWidth: 240, backgroundColor: INDIGO }],
    // Android applies `userInterfaceStyle` only through this plugin.
    'expo-system-ui',
    // The router's list of screens is for developers, and its code would run at every start.
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: icon('notification'), color: INDIGO }],
    ['expo-alternate-app-icons', [secondIcon]],
    [
      'expo-widgets',
      { bundleIdentifier: `${appId}.widgets`, groupIdentifier: appGroup, widgets: [iosWidget] },
    ],
    ['react-native-android-widget', { widgets: [androidWidget] }],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ...(onlyBundling ? [] : ['@bacons/apple-targets']),
  ],
};
