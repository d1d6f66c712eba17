module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],

  // Jest runs CommonJS and cannot evaluate import().
  env: { test: { plugins: ['dynamic-import-node'] } }
};
