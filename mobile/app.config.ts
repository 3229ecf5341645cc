import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'org.example.leeway';
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const CAMERA_USE = 'Leeway uses the camera to read your syllabus. Photos stay on this device.';
const PHOTOS_USE = 'Leeway reads the syllabus pages that you pick. Photos stay on this device.';

const config: ExpoConfig = {
  name: 'Leeway',
  slug: 'leeway',
  scheme: 'leeway',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // ML Kit needs 15.5, and Expo itself 16.4.
    deploymentTarget: '16.4',
    usesAppleSignIn: true,
    // Sideways, an iPhone's keyboard leaves a form no room. iPads have their own list.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      backgroundColor: '#4c6a53',
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { output: 'single', favicon: './assets/mark.png' },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/icon-foreground.png', color: '#4c6a53' }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_USE, cameraPermission: CAMERA_USE, microphonePermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 96,
        backgroundColor: '#f3f6f1',
        dark: { backgroundColor: '#111813' },
      },
    ],
  ],
};

// Without its options this plugin would look for Firebase files, so it is added only with them.
if (googleIosClientId) {
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  config.plugins?.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

/** Android gives AsyncStorage 6 MB unless told otherwise. */
const withRoomyStorage: ConfigPlugin = (base) =>
  withGradleProperties(base, (modded) => {
    const key = 'AsyncStorage_db_size_in_MB';
    modded.modResults = modded.modResults.filter(
      (item) => item.type !== 'property' || item.key !== key,
    );
    modded.modResults.push({ type: 'property', key, value: '100' });
    return modded;
  });

export default withRoomyStorage(config);
