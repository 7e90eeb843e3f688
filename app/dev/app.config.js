import config from '../app.config.ts';

// This project only serves JavaScript. Native builds use the app's own configuration, whose paths do not resolve from here.
const { name, slug, scheme, platforms, userInterfaceStyle, extra } = config;

export default {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  extra,
  web: { output: 'single', favicon: '../assets/icon.png' },
};
