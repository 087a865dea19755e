import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings } from '../../backend/src/config/settings.js';
import { tempDir } from '../../backend/test/support/backend.js';
import { filesIn } from '../../scripts/lib/files.js';

const SCRIPT_HASH = /-[0-9a-f]{32}(-\w+)?\.js/g;

/**
 * A copy of the web build, removed when test `t` ends. `release(name)` turns it into another build, as an
 * upgrade does: the page has a new build id, every script has a new name, and the old names are gone.
 */
export function upgradableBuild(t) {
  const webDir = tempDir();
  t.after(() => rmSync(webDir, { recursive: true }));
  const built = readSettings({ WEB_DIR: process.env.WEB_DIR ?? '' }).webDir;
  cpSync(built, webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });

  const scripts = () => filesIn(join(webDir, '_expo/static/js'));
  function release(name) {
    const renamed = (text) => text.replace(SCRIPT_HASH, `-${'0'.repeat(32)}-${name}.js`);
    for (const path of [...scripts(), join(webDir, 'index.html'), join(webDir, 'sw.js')]) {
      const content = renamed(readFileSync(path, 'utf8'));
      writeFileSync(
        path,
        content.replace(/(name="build" content="|"index\.html",revision:")\w+/, `$1${name}`),
      );
      renameSync(path, renamed(path));
    }
  }
  return { webDir, scripts, release };
}
