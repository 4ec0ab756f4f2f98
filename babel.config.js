const { parseReleaseSettings } = require('./scripts/releaseSettings');

/** Returns the plugin that replaces each `process.env.DUTYBOOK_*` with its validated value. */
function createReleaseSettingsPlugin() {
  const replacements = Object.entries(parseReleaseSettings(process.env)).map(([name, value]) => [
    `process.env.${name}`,
    value,
  ]);
  return ['babel-plugin-transform-define', Object.fromEntries(replacements)];
}

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves untransformed.
    '@babel/plugin-transform-export-namespace-from',
    // Metro selects the production environment for every release bundle.
    ...(api.env('production') ? [createReleaseSettingsPlugin()] : []),
  ],
});
