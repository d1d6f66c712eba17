const path = require('node:path');

const { PALETTES } = require('./src/lib/constants/palettes');

// ThemeProvider sets one CSS variable for each palette token. No other color exists.
const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `var(--color-${token})`])
);

// Each of these unused plugins sets styles on every element, which slows style recalculation.
const DISABLED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'preflight',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform'
];

module.exports = {
  content: ['app', 'src', 'modules', 'dev/browser', 'dev/panel'].map((directory) =>
    path.join(__dirname, directory, '**/*.tsx')
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',

  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((plugin) => [plugin, false])),
  theme: { colors: { ...colors, transparent: 'transparent' } }
};
