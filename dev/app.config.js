const { expo: appConfig } = require('../frontend/app.json');

/** The app's own config, with its relative paths rebased, and with the browser preview added. */
module.exports = {
  ...JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../frontend/')),
  name: `${appConfig.name} (dev)`,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'ja', favicon: '../frontend/assets/images/icon.png' },
  experiments: {},
};
