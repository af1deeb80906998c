const { withInfoPlist } = require('expo/config-plugins');

// expo-task-manager asks iOS for background fetch, but only Android uses it here.
module.exports = (config) =>
  withInfoPlist(config, (infoPlist) => {
    delete infoPlist.modResults.UIBackgroundModes;
    return infoPlist;
  });
