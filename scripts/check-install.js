// For `npm install --global git+URL`, npm links its temporary clone into the global folder and then deletes
// the clone, so even a good build would leave a dead command. Stop, and name the way that works.
const { npm_config_global: isGlobal, npm_package_name: name, npm_package_version: version } = process.env;
// npm lists here the git sources that it is building.
const gitUrl = process.env._PACOTE_NO_PREPARE_?.split('\n').at(-1);

if (isGlobal === 'true' && gitUrl) {
  console.error(
    `npm cannot install this globally from git. Run: npm pack "${gitUrl}" && npm install --global ./${name}-${version}.tgz`,
  );
  process.exit(1);
}
