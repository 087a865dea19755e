const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withAppDelegate, withXcodeProject } = require('expo/config-plugins');
const { insertBefore, withFiles } = require('./files');
const PHRASES = require('./voice/phrases.json');

const SOURCE_DIR = path.join(__dirname, 'voice');
const LAUNCH_END = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const stringsFile = (phrases, language) =>
  Object.entries(phrases)
    .map(([en, es]) => `${JSON.stringify(en)} = ${JSON.stringify({ en, es }[language])};\n`)
    .join('');

function voiceFiles(projectName) {
  const sources = readdirSync(SOURCE_DIR)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => [name, readFileSync(path.join(SOURCE_DIR, name), 'utf8')]);
  const tables = Object.entries(PHRASES).flatMap(([table, phrases]) =>
    ['en', 'es'].map((language) => [`${language}.lproj/${table}.strings`, stringsFile(phrases, language)]),
  );
  return [...sources, ...tables].map(([name, text]) => [`${projectName}/Voice/${name}`, text]);
}

/** Adds the App Intents to the app's own target, where they can read its saved summary. */
module.exports = function withVoice(config) {
  config = withFiles(config, 'ios', ({ projectRoot }) => {
    const files = voiceFiles(IOSConfig.XcodeUtils.getProjectName(projectRoot));
    return Object.fromEntries(files.map(([name, text]) => [`ios/${name}`, text]));
  });

  config = withXcodeProject(config, (mod) => {
    const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } =
      IOSConfig.XcodeUtils;
    const project = mod.modResults;
    for (const [filepath] of voiceFiles(mod.modRequest.projectName)) {
      const groupName = path.posix.dirname(filepath);
      ensureGroupRecursively(project, groupName);
      const add = filepath.endsWith('.swift') ? addBuildSourceFileToGroup : addResourceFileToGroup;
      add({ filepath, groupName, project, isBuildFile: true });
    }
    project.addKnownRegion('es');
    return mod;
  });

  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertBefore(mod.modResults.contents, LAUNCH_END, 'Voice.start()');
    return mod;
  });
};
