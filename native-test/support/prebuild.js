import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify, stripVTControlCharacters } from 'node:util';
import { EXPO_ENV, ROOT } from '../../scripts/lib/run.js';

const SOURCES = [
  'app.config.js',
  'metro.config.js',
  'package.json',
  'react-native.config.js',
  'assets',
  'plugins',
  'targets',
];

export const API_URL = 'https://pickup.example.org';
export const TEAM_ID = 'ABCDE12345';

const fromMobile = createRequire(join(ROOT, 'mobile/package.json'));
// The libraries that the plugins themselves write these files with.
const fromTargets = createRequire(fromMobile.resolve('@bacons/apple-targets/package.json'));
const { XcodeProject } = fromTargets('@bacons/xcode');
const plist = fromTargets('@expo/plist').default;
const { XML } = fromMobile('expo/config-plugins');

/** Prebuilds a copy of the app, since prebuild writes into `targets/`. It needs no native SDK. */
export async function prebuild(extraFiles = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'school-pickup-prebuild-'));
  const app = join(folder, 'mobile');
  mkdirSync(app);
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  for (const name of SOURCES) cpSync(join(ROOT, 'mobile', name), join(app, name), { recursive: true });
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(join(app, name), text);

  const env = {
    ...process.env,
    ...EXPO_ENV,
    CI: '1',
    APP_ID: '',
    EXPO_PUBLIC_API_URL: API_URL,
    APPLE_TEAM_ID: TEAM_ID,
    BUILD_NUMBER: '7',
  };
  const run = (bin, ...args) =>
    promisify(execFile)(process.execPath, [fromMobile.resolve(bin), ...args], { cwd: app, env });
  const { stdout, stderr } = await run('expo/bin/cli', 'prebuild', '--no-install');

  /** The React Native libraries and the Expo modules that are built into one platform's app. */
  async function linkedOn(platform) {
    const ask = async (command) =>
      JSON.parse((await run('expo/bin/autolinking', command, '--json', '--platform', platform)).stdout);
    const [{ dependencies }, { modules }] = await Promise.all([ask('react-native-config'), ask('resolve')]);
    return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
  }

  const read = (name) => readFileSync(join(app, name), 'utf8');
  const project = XcodeProject.open(join(app, 'ios/SchoolPickup.xcodeproj/project.pbxproj'));
  return {
    folder,
    output: stripVTControlCharacters(stdout + stderr),
    read,
    path: (name) => join(app, name),
    plist: (name) => plist.parse(read(name)),
    xml: (name) => XML.parseXMLAsync(read(`android/app/src/main/${name}`)),
    targets: Object.fromEntries(
      project.rootObject.props.targets.map((target) => [target.props.name, target]),
    ),
    projectSettings: project.rootObject.props.buildConfigurationList,
    linked: [await linkedOn('ios'), await linkedOn('android')],
    /** Bundles an empty app with the command that Gradle and Xcode run for a release. */
    bundleRelease(platform, settings) {
      writeFileSync(join(app, 'index.js'), '');
      const files = ['--entry-file', join(app, 'index.js'), '--bundle-output', join(folder, 'bundle.js')];
      return promisify(execFile)(
        process.execPath,
        [
          fromMobile.resolve('expo/bin/cli'),
          'export:embed',
          '--platform',
          platform,
          '--dev',
          'false',
          ...files,
        ],
        { cwd: app, env: { ...env, ...settings } },
      );
    },
  };
}
