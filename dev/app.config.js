const createReleaseConfig = require('@fellglow/mobile/app.config');

/** Its own identifiers keep the sample data apart from a release build on the same phone. */
module.exports = (context) => {
  const config = createReleaseConfig(context);
  return {
    ...config,
    scheme: `${config.scheme}-dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
  };
};
