const { readFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { withFiles } = require('./files');

const SETTING = 'ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES';

/** Corrects what expo-alternate-app-icons writes for the icon `{name, ios}`. */
module.exports = function withSecondIcon(config, { name, ios: picture }) {
  // The library names the icon for the whole project, but the watch and the widgets have no such icon.
  config = withXcodeProject(config, (mod) => {
    for (const { buildSettings } of Object.values(mod.modResults.pbxXCBuildConfigurationSection())) {
      const isPhoneApp = buildSettings?.INFOPLIST_FILE?.includes(`${mod.modRequest.projectName}/`);
      if (!isPhoneApp) delete buildSettings?.[SETTING];
    }
    return mod;
  });
  // The library's copy has an alpha channel, which the App Store refuses. The original has none.
  return withFiles(config, 'ios', ({ projectRoot }) => {
    const folder = `ios/${IOSConfig.XcodeUtils.getProjectName(projectRoot)}/Images.xcassets/${name}.appiconset`;
    return { [`${folder}/${path.basename(picture)}`]: readFileSync(path.join(projectRoot, picture)) };
  });
};
