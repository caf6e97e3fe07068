module.exports = {
  name: 'Pakadto',
  slug: 'pakadto-preview',
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/brand/splash.png') },
};
