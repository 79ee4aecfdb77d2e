const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{acceptance,screens,services}/**/*.test.js'],
  // Jest would load the CommonJS build, whose gesture callbacks are not worklets. Metro loads this.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpNative.js'],
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'rules', testMatch: ['<rootDir>/test/rules/**/*.test.js'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}
