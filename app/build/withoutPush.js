const { withEntitlementsPlist } = require('expo/config-plugins')

/** Expo applies the plugin of expo-notifications by itself, which entitles the app to push. Ours are all local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
