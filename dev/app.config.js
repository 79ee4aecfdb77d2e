const config = require('../app.config')

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: config.android.package },
  locales: {},
  plugins: [],
}
