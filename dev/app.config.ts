// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

/** Native projects are generated from the root config, so its plugins are not needed here. */
const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'web'],
  icon: '../assets/images/icon.png',
  plugins: [],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};

export default config;
