import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the push entitlement that expo-notifications always adds. */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withLocalNotificationsOnly;
