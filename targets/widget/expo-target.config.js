module.exports = (config) => ({
  type: 'widget',
  name: 'DaywheelWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: { $widgetBackground: config.backgroundColor },
  images: { logo: '../../assets/widget-logo.png' },
})
