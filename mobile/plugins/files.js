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

/** Adds `code` once, before `line`. It stops the prebuild if an upgraded template or library lacks the line. */
exports.insertBefore = (source, line, code) => {
  const [before, ...after] = source.split(line);
  if (after.length !== 1)
    throw new Error(`A config plugin expected one "${line}" and found ${after.length}.`);
  const indent = before.slice(before.lastIndexOf('\n') + 1);
  return source.includes(code) ? source : `${before}${code}\n${indent}${line}${after[0]}`;
};

exports.ANDROID_RES = 'android/app/src/main/res';
