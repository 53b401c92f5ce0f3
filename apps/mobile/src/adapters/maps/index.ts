import {
  offlineManager,
  OfflinePackDownloadState,
  setAccessToken,
  setTelemetryEnabled,
} from "@rnmapbox/maps";
import Constants from "expo-constants";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { OutlineMap } from "@/components/map/OutlineMap";
import type { MapServices } from "@/services";

import { createMmkvStorage } from "../core/storage";
import { createDirectionsUrl } from "./directions";
import { createDeviceLocation } from "./location";
import { configureMapbox } from "./mapbox-settings";
import { createMapboxMap } from "./MapboxMap";
import { createOfflineMaps } from "./offline-maps";

function createMapProvider(accessToken: unknown): Pick<MapServices, "MapView" | "offlineMaps"> {
  if (typeof accessToken !== "string" || accessToken === "")
    return { MapView: OutlineMap, offlineMaps: null };
  const configuration = configureMapbox({ setAccessToken, setTelemetryEnabled }, accessToken);
  return {
    MapView: createMapboxMap(configuration),
    offlineMaps: createOfflineMaps({
      manager: offlineManager,
      completeState: OfflinePackDownloadState.Complete,
      configuration,
    }),
  };
}

export function createNativeMapServices(): MapServices {
  return {
    ...createMapProvider(Constants.expoConfig?.extra?.mapboxAccessToken),
    location: createDeviceLocation(Location, createMmkvStorage("settings"), Platform.OS),
    createDirectionsUrl: (target) => createDirectionsUrl(target, Platform),
  };
}
