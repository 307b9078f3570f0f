const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'DayrondoWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // The first version whose widgets can hold a checkbox.
  deploymentTarget: '17.0',
  frameworks: ['UserNotifications'],
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
