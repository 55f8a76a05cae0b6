const path = require('node:path');
const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');
const permissionTexts = require('./locales/en.json').ios;

/** The stores require a higher one for each upload. */
const BUILD_NUMBER = 1;
const LANGUAGES = ['en', 'de', 'fr', 'es', 'it'];
const PAGE_COLOURS = { light: '#EDE5D8', dark: '#1A1816' };
const BRAND_COLOUR = '#B4532F';

/** Plugins add push and background fetch, but alerts are local and run as a processing task. */
function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });
}

// Called only with the user's own key and consent.
const AI_PROVIDERS = {
  anthropic: { baseUrl: 'https://api.anthropic.com/v1', model: 'claude-haiku-5-5' },
  openAi: { baseUrl: 'https://api.openai.com/v1', model: 'gpt-5.4-mini' },
  gemini: {
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
    model: 'gemini-flash-lite-latest',
  },
};

module.exports = ({ projectRoot }) => {
  // Expo resolves paths against the project root, which differs for the dev entry point.
  const resolvePath = (file) => path.relative(projectRoot, path.join(__dirname, file));
  const resolveImage = (name) => resolvePath(`assets/brand/${name}.png`);

  return {
    name: 'Fellglow',
    slug: 'fellglow',
    scheme: 'fellglow',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    icon: resolveImage('icon'),
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, resolvePath(`locales/${language}.json`)]),
    ),
    ios: {
      bundleIdentifier: 'app.fellglow',
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: 'app.fellglow',
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: resolveImage('adaptive-foreground'),
        backgroundImage: resolveImage('adaptive-background'),
        monochromeImage: resolveImage('adaptive-monochrome'),
      },
      permissions: [
        // Without it, expo-sensors limits the AR view to 5 readings a second on Android 12 and later.
        'android.permission.HIGH_SAMPLING_RATE_SENSORS',
        // Without it, expo-notifications schedules alerts with inexact alarms, which can be late.
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      // Declared by libraries or by Expo's template, and never used.
      blockedPermissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    web: { output: 'single', favicon: resolveImage('favicon') },
    plugins: [
      // First, because Expo applies the plugins' native changes in reverse order.
      withoutUnusedCapabilities,
      'expo-background-task',
      'expo-router',
      'expo-sqlite',
      '@maplibre/maplibre-react-native',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-notifications', { icon: resolveImage('notification'), color: BRAND_COLOUR }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-sensors', { motionPermission: permissionTexts.NSMotionUsageDescription }],
      [
        'expo-camera',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: permissionTexts.NSMotionUsageDescription,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: resolveImage('splash'),
          imageWidth: 160,
          backgroundColor: PAGE_COLOURS.light,
          dark: { image: resolveImage('splash-dark'), backgroundColor: PAGE_COLOURS.dark },
        },
      ],
    ],
    extra: { aiProviders: AI_PROVIDERS, serverUrl: process.env.FELLGLOW_SERVER_URL },
  };
};
