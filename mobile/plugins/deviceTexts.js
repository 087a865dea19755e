const { readdirSync } = require('node:fs');
const path = require('node:path');

const FOLDER = path.dirname(require.resolve('@school-pickup/core/languages/index'));

const LANGUAGES = readdirSync(FOLDER, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

/** One language's words for what the system draws or says: the widget list, shortcuts, Siri and the watch. */
const deviceTexts = (language) => require(path.join(FOLDER, language, 'devices.json'));

const WATCH_TEXTS = Object.fromEntries(LANGUAGES.map((language) => [language, deviceTexts(language).watch]));

module.exports = { LANGUAGES, WATCH_TEXTS, deviceTexts };
