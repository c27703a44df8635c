// expo-dev-client asks for iOS's local network permission, to find Metro. A release does not.
const { withInfoPlist } = require("expo/config-plugins");

module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    delete plist.modResults.NSLocalNetworkUsageDescription;
    delete plist.modResults.NSBonjourServices;
    return plist;
  });
