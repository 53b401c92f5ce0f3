import type { MapServices } from "@/services";

const HOAN_KIEM_LAKE = { lat: 21.0288, lon: 105.8525 };
const AREA_SIZE_BYTES = 25 * 1024 * 1024;

export function createTestMapServices(): MapServices {
  return {
    MapView: (props) => jest.requireActual("./PinList").PinList(props),
    offlineMaps: {
      listAreas: jest.fn(async () => []),
      downloadArea: jest.fn(async (_, { onProgress }) =>
        onProgress({ ratio: 1, sizeBytes: AREA_SIZE_BYTES }),
      ),
      deleteArea: jest.fn(async () => {}),
    },
    location: {
      getPermission: jest.fn(async () => "undetermined" as const),
      requestPermission: jest.fn(async () => "granted" as const),
      getPosition: jest.fn(async () => HOAN_KIEM_LAKE),
    },
    createDirectionsUrl: ({ lat, lon }) => `geo:${lat},${lon}`,
  };
}
