const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's AsyncStorage stops at 6 MB, which years of brews would reach. This is a ceiling only.
const MEGABYTES = '200';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      MEGABYTES,
    );
    return gradle;
  });
