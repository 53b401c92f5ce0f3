import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { CanceledError } from "axios";
import { createElement } from "react";

import { createFakeApi } from "@dev/fake-api";
import { createTestServices } from "@dev/testing/services";
import { getQueryClient } from "@/data/queries";
import { ServicesContext } from "@/services";

/** `httpAdapter` is a mock that defaults to the fake API, and each reading of the clock is later than the last. */
export function createContentDevice() {
  let time = Date.parse("2027-03-04T07:00Z");
  return createTestServices({
    httpAdapter: jest.fn(createFakeApi()),
    getCurrentTime: () => new Date(++time),
  });
}

export function stubNextResponse(services, data, { status = 200, headers = {} } = {}) {
  services.httpAdapter.mockImplementationOnce(async (config) => ({ config, data, status, headers }));
}

/** Keeps the next request pending until it is aborted or `sendResponse` is called. */
export function deferNextResponse(services) {
  const request = { config: null, sendResponse: null };
  services.httpAdapter.mockImplementationOnce(
    (config) =>
      new Promise((resolve, reject) => {
        request.config = config;
        request.sendResponse = () => resolve(createFakeApi()(config));
        config.signal?.addEventListener("abort", () => reject(new CanceledError()));
      }),
  );
  return request;
}

export function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderContentHook(services, useHook, initialProps?) {
  const wrapper = ({ children }) =>
    createElement(
      ServicesContext,
      { value: services },
      createElement(QueryClientProvider, { client: getQueryClient(services) }, children),
    );
  const hook = renderHook(useHook, { wrapper, initialProps });
  await advanceTime();
  return hook;
}
