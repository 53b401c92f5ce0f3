import type { ColorScheme } from "@slowboat/tokens";

/** Both styles draw the Mapbox Streets tileset, so an offline area stores its tiles once. */
export const STYLE_URLS: Record<ColorScheme, string> = {
  light: "mapbox://styles/mapbox/streets-v12",
  dark: "mapbox://styles/mapbox/dark-v11",
};

interface MapboxModule {
  setAccessToken(accessToken: string): Promise<unknown>;
  setTelemetryEnabled(isEnabled: boolean): void;
}

/** Every other SDK call must wait for the returned promise. */
export async function configureMapbox(mapbox: MapboxModule, accessToken: string): Promise<void> {
  await mapbox.setAccessToken(accessToken);
  // On Android this call creates a map view, which throws unless the token is set.
  mapbox.setTelemetryEnabled(false);
}
