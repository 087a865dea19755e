const { readFileSync } = require('node:fs');

/**
 * Has `ReactNative.View` load only react-native-web's View. Expo's preset does this for `import`, but
 * expo-router ships as CommonJS, which would bundle every component and run each at start-up.
 */
function webComponentsOneByOne({ template }) {
  const index = readFileSync(require.resolve('react-native-web/dist/index.js'), 'utf8');
  const exported = [...index.matchAll(/default as (\w+) } from '\.(.+)'/g)];
  const files = new Map(exported.map(([, name, file]) => [name, `react-native-web/dist${file}`]));
  const isMemberRead = (use) => use.key === 'object' && !use.parent.computed;

  function VariableDeclarator(path) {
    const { id, init } = path.node;
    const required = init?.callee?.name === 'require' && init.arguments[0]?.value;
    if (!id.name || !['react-native', 'react-native-web'].includes(required)) return;
    const uses = path.scope.getBinding(id.name).referencePaths;
    if (!uses.every(isMemberRead)) return;
    for (const { parentPath: member } of uses) {
      const file = files.get(member.node.property.name);
      member.replaceWith(template.expression.ast(file ? `require('${file}').default` : 'undefined'));
    }
    path.remove();
  }

  if (files.size !== index.match(/^export /gm)?.length)
    throw new Error("react-native-web's index has changed its form. Update babel.config.js.");
  // A pass of its own, so that it comes before the preset's rewriting of the same lines.
  return { visitor: { Program: (program) => program.traverse({ VariableDeclarator }) } };
}

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [webComponentsOneByOne] : [],
  // jest runs CommonJS, which has no import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
});
