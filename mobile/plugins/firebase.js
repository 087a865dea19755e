const { existsSync } = require('node:fs');
const path = require('node:path');

const files = { ios: './GoogleService-Info.plist', android: './google-services.json' };

/** Firebase's build steps fail without its files, so it is built in only when both are present. */
const hasFirebase = Object.values(files).every((file) => existsSync(path.join(__dirname, '..', file)));

module.exports = { hasFirebase, firebaseFiles: hasFirebase ? files : {} };
