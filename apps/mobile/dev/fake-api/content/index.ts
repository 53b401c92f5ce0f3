import type { FakeRoute } from "../router";

export function createContentRoutes(): FakeRoute[] {
  return [];
}
