import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";

import { useDialogs } from "@/components";
import type { Coordinates } from "@/domain/geo";
import { useServices, type DeviceLocation } from "@/services";

const PERMISSION_QUERY_KEY = ["location-permission"];
const POSITION_TIMEOUT_MS = 20_000;

export interface UserLocation {
  /** False while the permission is being read, and once it is denied. */
  isAvailable: boolean;
  isLocating: boolean;
  /** The only call that shows the system's permission prompt. */
  requestPosition(): void;
}

/** Indoors and without a network, the system can wait indefinitely for a fix. */
function getPositionWithTimeout(location: DeviceLocation): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`No position within POSITION_TIMEOUT_MS=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    void location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

export function useUserLocation(onPosition: (position: Coordinates) => void): UserLocation {
  const { location } = useServices();
  const { showToast } = useDialogs();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
  });

  const request = useMutation({
    meta: { handlesError: true },
    async mutationFn() {
      const newPermission = await location.requestPermission();
      queryClient.setQueryData(PERMISSION_QUERY_KEY, newPermission);
      return newPermission === "granted" ? getPositionWithTimeout(location) : null;
    },
  });

  return {
    isAvailable: permission !== undefined && permission !== "denied",
    isLocating: request.isPending,
    requestPosition: () =>
      request.mutate(undefined, {
        onSuccess: (position) => (position ? onPosition(position) : showToast(t("maps.location.denied"))),
        onError: () => showToast(t("maps.location.unavailable")),
      }),
  };
}
