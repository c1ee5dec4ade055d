const { expo } = require('../mobile/app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  plugins: [['expo-router', { sitemap: false }]],
};
