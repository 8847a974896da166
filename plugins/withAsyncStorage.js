const { AndroidConfig, withGradleProperties, withInfoPlist } = require('expo/config-plugins');

const GRADLE_PROPERTIES = {
  // The default backend holds 6 MB in total, and deletes its database after one failed open.
  AsyncStorage_useNextStorage: 'true',
  // Must match the Kotlin version in react-native/gradle/libs.versions.toml.
  AsyncStorage_next_kspVersion: '2.1.20-2.0.1',
};

/** Makes AsyncStorage fit to hold the user's only copy of their drawings. */
module.exports = function withAsyncStorage(appConfig) {
  const androidConfig = withGradleProperties(appConfig, (config) => {
    for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(config.modResults, name, value);
    }
    return config;
  });
  return withInfoPlist(androidConfig, (config) => {
    config.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return config;
  });
};
