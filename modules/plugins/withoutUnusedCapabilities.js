const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins')

/** Removes what expo-notifications and expo-task-manager add for features the app does not use. */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
  return withInfoPlist(configWithoutPush, (mod) => {
    const plist = mod.modResults
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch')
    return mod
  })
}
