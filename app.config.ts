import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.plumbleaf.app';
// COLORS.background. Expo's config loader cannot import the theme's TypeScript module.
const BACKGROUND_COLOR = '#222222';
const CAMERA_PERMISSION_TEXT =
  'Plumbleaf uses the camera to photograph a plan or a site, and to show your sketch on site.';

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
      // "Open in". The system hands over a copy, so the original is never opened for writing.
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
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
    // Without it, Android 12 and later deliver about five motion samples a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content', mimeType: 'application/pdf' }],
      },
    ],
    // WRITE_EXTERNAL_STORAGE stays: the camera picker requires it up to Android 9.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAsyncStorage',
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: 'Plumbleaf opens the photo you choose so that you can draw over it.',
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Plumbleaf shows where you are on the map, to find your site.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-sensors',
      { motionPermission: 'Plumbleaf follows your steps as you walk through a sketch.' },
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
