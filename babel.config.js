module.exports = {
  presets: ['babel-preset-expo'],

  // NativeWind wraps every View and Text that it compiles. No dependency uses a class name.
  overrides: [
    {
      exclude: (filename) => filename?.includes('node_modules'),
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel']
    }
  ]
};
