module.exports = {
  presets: ['babel-preset-expo'],
  // jest runs CommonJS, which has no import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
