/* global __dirname */
const { getConfig } = require('expo/config');
const { resolve } = require('node:path');

const { exp } = getConfig(resolve(__dirname, '..'), { skipPlugins: true });

// Native builds come from the root project, so its config plugins and icons do not apply here.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  scheme: exp.scheme,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: [...exp.platforms, 'web'],
  web: { output: 'single' },
};
