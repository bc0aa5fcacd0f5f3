const path = require('node:path');

const PRIMARY_COLOR = '#146FE6';
const resolveFromRoot = (relativePath) => path.join(__dirname, relativePath);

// Google's config plugin fails without a URL scheme, which is the iOS client ID reversed.
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const googlePlugins = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Runup',
  slug: 'runup',
  scheme: 'runup',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveFromRoot('assets/icon.png'),
  ios: {
    bundleIdentifier: 'app.runup.mobile',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.runup.mobile',
    // Expo's template asks for it, and the app never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: resolveFromRoot('assets/adaptive-icon.png'),
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    'expo-asset',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-sharing',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: resolveFromRoot('assets/notification-icon.png'), color: PRIMARY_COLOR },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveFromRoot('assets/splash-icon.png'),
        imageWidth: 200,
        backgroundColor: '#F5F7FB',
        dark: { backgroundColor: '#0F1622' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Runup uses your location once to find your home airport.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Runup reads the checklist photos that you choose.',
        cameraPermission: 'Runup uses the camera to photograph your checklist.',
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Runup listens to your readbacks and mock oral answers.',
        speechRecognitionPermission: 'Runup turns your spoken answers into text to grade them.',
      },
    ],
    resolveFromRoot('plugins/with-storage-size.js'),
    ...googlePlugins,
  ],
};
