module.exports = {
  name: 'School Pickup',
  slug: 'school-pickup',
  version: require('./package.json').version,
  scheme: 'schoolpickup',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'org.schoolpickup.app', supportsTablet: true },
  android: { package: 'org.schoolpickup.app', allowBackup: false },
  web: { output: 'single', bundler: 'metro' },
  plugins: ['expo-router', 'expo-font', 'expo-secure-store', '@react-native-community/datetimepicker'],
};
