const path = require('node:path');

const { PALETTES } = require('./src/lib/constants/palettes');

// ThemeProvider sets one CSS variable for each palette token. No other color exists.
const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `var(--color-${token})`])
);

module.exports = {
  content: ['app', 'src', 'modules', 'dev/browser', 'dev/panel'].map((directory) =>
    path.join(__dirname, directory, '**/*.tsx')
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',

  // React Native needs no reset, and no utility here needs variables on every element.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  theme: { colors: { ...colors, transparent: 'transparent' } }
};
