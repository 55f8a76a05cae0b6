module.exports = {
  name: 'Fellglow',
  slug: 'fellglow',
  scheme: 'fellglow',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'app.fellglow' },
  android: { package: 'app.fellglow' },
  web: { output: 'single' },
  extra: { serverUrl: process.env.FELLGLOW_SERVER_URL },
};
