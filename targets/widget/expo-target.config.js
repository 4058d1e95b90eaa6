const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'JotdayWidgets',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // The app's own minimum. The plugin's default of 18.0 would hide the widgets on iOS 16 and 17.
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
