const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

/** By default Firebase registers the installation with Google at start-up, before the user turns on monitoring. */
module.exports = function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });
};
