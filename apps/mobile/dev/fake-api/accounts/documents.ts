import type { ApiSchemas } from "@/data/api";

import { FakeApiError, type FakeRoute } from "../router";
import { authenticateUser, listJoinedTrips, type FakeStore, type User } from "./store";

export function createDocumentRoutes(store: FakeStore): FakeRoute[] {
  const files = new Map<string, Blob>();

  const canAccessDocument = (user: User, documentId: string): boolean =>
    listJoinedTrips(store, user).some(({ trip }) => trip.records.get(documentId)?.record.data);

  return [
    {
      method: "post",
      path: "/documents",
      handleRequest(request): ApiSchemas["UploadResponse"] {
        const remoteKey = String(request.query.documentId);
        if (!canAccessDocument(authenticateUser(store, request), remoteKey))
          throw new FakeApiError(404, "documentNotFound");
        files.set(remoteKey, (request.body as FormData).get("file") as Blob);
        return { remoteKey };
      },
    },
    {
      method: "get",
      path: "/documents/{key}",
      handleRequest(request): Promise<ArrayBuffer> {
        const { key } = request.pathParams;
        const file = canAccessDocument(authenticateUser(store, request), key) && files.get(key);
        if (!file) throw new FakeApiError(404, "documentNotFound");
        return file.arrayBuffer();
      },
    },
  ];
}
