module.exports = {
  name: 'Fairlead',
  slug: 'fairlead',
  scheme: 'fairlead',
  version: require('../package.json').version,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  extra: { router: { sitemap: false } },
};
