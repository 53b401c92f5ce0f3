import type { FakeRoute } from "../router";

export function createAccountRoutes(): FakeRoute[] {
  return [];
}
