const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always adds the push entitlement.
 * Mods run in reverse order, so app.json lists this plugin before expo-notifications.
 */
module.exports = function withoutPush(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
};
