const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withAppDelegate, withXcodeProject } = require('expo/config-plugins');
const { LANGUAGES, deviceTexts } = require('./deviceTexts');
const { insertBefore, withFiles } = require('./files');

const SOURCE_DIR = path.join(__dirname, 'voice');
const LAUNCH_END = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// English is written in the Swift sources. Every other language maps each English text to its own.
const TRANSLATED = LANGUAGES.filter((language) => language !== 'en');

function stringsFiles(language) {
  const english = language === 'en';
  const line = ([source, text]) =>
    `${JSON.stringify(source)} = ${JSON.stringify(english ? source : text)};\n`;
  return Object.entries(deviceTexts(english ? TRANSLATED[0] : language).siri).map(([table, texts]) => [
    `${language}.lproj/${table}.strings`,
    Object.entries(texts).map(line).join(''),
  ]);
}

function voiceFiles(projectName) {
  const sources = readdirSync(SOURCE_DIR)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => [name, readFileSync(path.join(SOURCE_DIR, name), 'utf8')]);
  const tables = LANGUAGES.flatMap(stringsFiles);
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
    for (const language of TRANSLATED) project.addKnownRegion(language);
    return mod;
  });

  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertBefore(mod.modResults.contents, LAUNCH_END, 'Voice.start()');
    return mod;
  });
};
