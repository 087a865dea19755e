const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `{path: text}` during prebuild. `filesFor` gets the mod's request; paths start at the app's root. */
exports.withFiles = (config, platform, filesFor) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      for (const [name, text] of Object.entries(filesFor(mod.modRequest))) {
        const file = path.join(mod.modRequest.projectRoot, name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, text);
      }
      return mod;
    },
  ]);

exports.ANDROID_RES = 'android/app/src/main/res';
