import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** Removes what expo-notifications and expo-task-manager add on iOS, where Divan uses neither. */
const withNoRemotePush: ConfigPlugin = (config) => {
  const configWithoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutEntitlement, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
};

export default withNoRemotePush;
