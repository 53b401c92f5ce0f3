import type * as Location from "expo-location";

import type { DeviceLocation, KeyValueStorage } from "@/services";

const MAX_POSITION_AGE_MS = 60_000;
const LAST_ANSWER_KEY = "location-permission";

export function createDeviceLocation(
  sdk: typeof Location,
  storage: KeyValueStorage,
  platform: string,
): DeviceLocation {
  return {
    async getPermission() {
      const { status } = await sdk.getForegroundPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied, although the traveller never refused.
      const isExpired =
        platform === "android" && status === "denied" && storage.getItem(LAST_ANSWER_KEY) === "granted";
      return isExpired ? "undetermined" : status;
    },
    async requestPermission() {
      const { status } = await sdk.requestForegroundPermissionsAsync();
      storage.setItem(LAST_ANSWER_KEY, status);
      return status;
    },
    async getPosition() {
      const { coords } =
        (await sdk.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await sdk.getCurrentPositionAsync());
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
