const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MB = 200;

/** Raises AsyncStorage's total on Android, whose 6 MB default is less than a large logbook. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
};
