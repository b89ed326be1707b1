const { expo } = require('../frontend/app.json');

const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../frontend/'));

/** The app's own config, with its relative paths rebased, and with the browser preview added. */
module.exports = {
  ...appConfig,
  name: `${appConfig.name} (dev)`,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'ja', favicon: appConfig.icon },
  // A development build needs local network access to reach the bundler.
  plugins: appConfig.plugins.filter(
    (plugin) => plugin !== '../frontend/plugins/withoutUnusedIosAccess',
  ),
  experiments: {},
};
