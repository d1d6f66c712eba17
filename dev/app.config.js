const { name, slug, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { favicon: '../assets/icon.png' }
};
