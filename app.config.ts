import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.plumbleaf.app';
// COLORS.background. Expo's config loader cannot import the theme's TypeScript module.
const BACKGROUND_COLOR = '#222222';

const config: ExpoConfig = {
  name: 'Plumbleaf',
  slug: 'plumbleaf',
  scheme: 'plumbleaf',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // Lets ProMotion displays draw ink at 120 Hz.
      CADisableMinimumFrameDurationOnPhone: true,
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Plumbleaf saves the sheets you export to your photos.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera picker requires it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAsyncStorage',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Plumbleaf uses the camera to photograph a plan or a site to draw over.',
        photosPermission: 'Plumbleaf opens the photo you choose so that you can draw over it.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
};

export default config;
