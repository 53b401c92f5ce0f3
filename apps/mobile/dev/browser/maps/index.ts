import { OutlineMap } from "@/components/map/OutlineMap";
import type { DeviceLocation, MapServices } from "@/services";

import { network } from "../network";
import { createBrowserStorage } from "../storage";
import { createOfflineMapsStandIn } from "./offline-maps";

const MAX_POSITION_AGE_MS = 600_000;

const location: DeviceLocation = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "prompt" ? "undetermined" : state;
  },
  // A browser asks for permission only as part of a position request.
  requestPermission: () =>
    location.getPosition().then(
      () => "granted",
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
    ),
  getPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        reject,
        { maximumAge: MAX_POSITION_AGE_MS },
      ),
    ),
};

export function createBrowserMapServices(): MapServices {
  return {
    MapView: OutlineMap,
    offlineMaps: createOfflineMapsStandIn(createBrowserStorage("dev"), network.isOnline),
    location,
    createDirectionsUrl: ({ lat, lon }) =>
      `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`,
  };
}
