const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function removeKey(key) {
  return (plistConfig) => {
    delete plistConfig.modResults[key];
    return plistConfig;
  };
}

/**
 * expo-notifications adds the push entitlement, which local reminders do not need, and the
 * workspace's expo-dev-client adds local network access. Mods run in reverse order, so this plugin
 * is listed first.
 */
module.exports = function withoutUnusedIosAccess(config) {
  const withoutPush = withEntitlementsPlist(config, removeKey('aps-environment'));
  const withoutBonjour = withInfoPlist(withoutPush, removeKey('NSBonjourServices'));
  return withInfoPlist(withoutBonjour, removeKey('NSLocalNetworkUsageDescription'));
};
