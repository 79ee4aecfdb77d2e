const nativeText = require('./localization/en/native.json')
const { version } = require('./package.json')

const BUNDLE_ID = 'app.daywheel'
const BACKGROUND_COLOR = '#09090b'
const LANGUAGES = ['en', 'fr', 'es']

const WIDGET_FONTS = ['400Regular', '500Medium', '600SemiBold'].map(
  (weight) => `./node_modules/@expo-google-fonts/outfit/${weight}/Outfit_${weight}.ttf`
)
const ICON_FONT =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'

function defineAndroidWidget(name, previewImage, cellCount) {
  return {
    name,
    label: 'Daywheel',
    description: nativeText.android[`widget_${name.toLowerCase()}_description`],
    previewImage,
    minWidth: `${70 * cellCount - 30}dp`,
    minHeight: '110dp',
    targetCellWidth: cellCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: 30 * 60_000,
  }
}

module.exports = {
  name: 'Daywheel',
  slug: 'daywheel',
  scheme: 'daywheel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./localization/${language}/native.json`])
  ),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${BUNDLE_ID}`] },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#14172e',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // A plugin's changes apply after those of the plugins listed below it.
    './modules/plugins/withoutUnusedCapabilities',
    ['./modules/plugins/withWidgetResources', { fonts: WIDGET_FONTS }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: nativeText.ios.NSLocationWhenInUseUsageDescription,
        // expo-location links Core Motion, so App Store Connect rejects a build without this.
        motionUsagePermission: nativeText.ios.NSMotionUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#f59e0b' }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    'expo-background-task',
    '@bacons/apple-targets',
    [
      'react-native-android-widget',
      {
        fonts: [...WIDGET_FONTS, ICON_FONT],
        widgets: [
          defineAndroidWidget('SmallWidget', './assets/widget-small.png', 2),
          defineAndroidWidget('MediumWidget', './assets/widget-medium.png', 4),
        ],
      },
    ],
  ],
}
