const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const { withHermesFlags } = require('./plugins/withHermesFlags.cjs');

const IDENTIFIER = process.env.EXPO_PUBLIC_IOS_BUNDLE_ID || 'app.sledline';
const BLACK = '#000000';

// AsyncStorage holds 6 MB on Android unless told otherwise, which is about 4,000 logs.
const withRoomForLogs = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '64' }] };
  });

// expo-notifications claims the right to push, which local notifications do not need.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (plist) => {
    const { 'aps-environment': push, ...modResults } = plist.modResults;
    return { ...plist, modResults };
  });

const config = {
  name: 'Sledline',
  slug: 'sledline',
  description: 'Training planner and coach for hybrid fitness races.',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  primaryColor: '#8B5CF6',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: '2',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#8B5CF6',
    },
    // Without it, Android may deliver the end of a rest minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { output: 'single', favicon: './assets/splash.png', themeColor: BLACK },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-apple-authentication',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 96, backgroundColor: BLACK },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

module.exports = withoutPush(withRoomForLogs(withHermesFlags(config)));
