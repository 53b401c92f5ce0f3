import type { ConfigContext, ExpoConfig } from "expo/config";

const RELEASE_PROFILES = ["preview", "production"];

/** Adds the settings that come from the environment to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isReleaseBuild =
    RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? "") || process.env.NODE_ENV === "production";
  if (isReleaseBuild && !apiUrl?.startsWith("https://")) {
    throw new Error(`A release build requires an https address, but EXPO_PUBLIC_API_URL=${apiUrl}`);
  }
  return { ...config, extra: { ...config.extra, mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN } };
}
