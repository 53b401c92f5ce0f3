import type { AxiosAdapter } from "axios";

import { createAccountRoutes } from "./accounts";
import { createContentRoutes } from "./content";
import { createRouter } from "./router";

/** Returns an in-memory server as an axios adapter. Devices that share the adapter share its data. */
export function createFakeApi(): AxiosAdapter {
  return createRouter([...createAccountRoutes(), ...createContentRoutes()]);
}
