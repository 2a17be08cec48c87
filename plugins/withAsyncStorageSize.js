const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raise Android's AsyncStorage limit from 6 MB, which about 150 saved menus would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: '256' },
    ];
    return gradleConfig;
  });
