import type { FakeRoute } from "../router";
import { createAuthRoutes } from "./auth";
import { createDocumentRoutes } from "./documents";
import { createInviteRoutes } from "./invites";
import type { FakeStore } from "./store";
import { createSyncRoutes } from "./sync";
import { createTripRoutes } from "./trips";

export { FAKE_EMAIL_CODE } from "./auth";

export function createAccountRoutes(): FakeRoute[] {
  const store: FakeStore = { users: new Map(), trips: new Map(), sequence: 0 };
  return [
    createAuthRoutes,
    createSyncRoutes,
    createInviteRoutes,
    createTripRoutes,
    createDocumentRoutes,
  ].flatMap((createRoutes) => createRoutes(store));
}
