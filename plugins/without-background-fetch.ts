import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the `fetch` background mode that expo-task-manager always adds; no task uses it. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { UIBackgroundModes: modes } = modConfig.modResults;
    if (Array.isArray(modes)) {
      modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    }
    return modConfig;
  });

export default withoutBackgroundFetch;
