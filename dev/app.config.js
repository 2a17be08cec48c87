const { expo } = require('../app.json');

const { name, slug, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
};
