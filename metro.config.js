const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines these settings, and Metro's cache key does not cover the environment.
  cacheVersion: JSON.stringify([
    process.env.DUTYBOOK_API_URL,
    process.env.DUTYBOOK_SUBSCRIPTION_CONTACT,
  ]),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
