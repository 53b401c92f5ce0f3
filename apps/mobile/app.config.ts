import type { ConfigContext, ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** Adds the settings that come from the environment to app.json. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const mapboxAccessToken = process.env.MAPBOX_ACCESS_TOKEN;
  if (mapboxAccessToken && !mapboxAccessToken.startsWith("pk.")) {
    throw new Error('MAPBOX_ACCESS_TOKEN is embedded in the app, so it must be a public token ("pk.")');
  }
  return removePushEntitlement({ ...(config as ExpoConfig), extra: { ...config.extra, mapboxAccessToken } });
}
