import 'tsx/cjs';
// Before the app's config, which reads the variables when it is imported.
import './load-env';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../../app.config';

// Only what the running JavaScript reads: the development build has the native configuration.
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  platforms: appConfig.platforms,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: { reactCompiler: appConfig.experiments?.reactCompiler },
  extra: { hasGoogleMapsKey: appConfig.extra?.hasGoogleMapsKey, router: { sitemap: false } },
};

export default config;
