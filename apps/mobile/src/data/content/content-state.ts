import { ApiError } from "../api";

const NOT_FOUND_STATUS = 404;

/** The first element of the key of every query that requests content. */
export const REMOTE_CONTENT_KEY = "content";

/** How long a response is used without asking the server again. */
export const CONTENT_STALE_TIME_MS = 60_000;

/**
 * `ready` has data from the server, or from the phone while the request is pending.
 * `saved` has data from the phone, because the request failed. The other statuses have no data.
 */
type ContentStatus = "loading" | "ready" | "saved" | "offline" | "error" | "notFound";

export interface ContentQuery<Data> {
  data: Data | undefined;
  status: ContentStatus;
  isFetching: boolean;
  refetch(): Promise<void>;
}

type RequestFailure = "offline" | "error" | "notFound";

export function getRequestFailure(isOnline: boolean, error: Error | null): RequestFailure | null {
  if (!isOnline) return "offline";
  if (!(error instanceof ApiError)) return error && "error";
  if (error.kind === "offline") return "offline";
  return error.details.status === NOT_FOUND_STATUS ? "notFound" : "error";
}

interface ContentInputs<Data> {
  failure: RequestFailure | null;
  remoteData: Data | undefined;
  /** Null if the phone lacks the data; undefined while it is being read. */
  savedData: Data | null | undefined;
}

export function resolveContentState<Data>({
  failure,
  remoteData,
  savedData,
}: ContentInputs<Data>): Pick<ContentQuery<Data>, "data" | "status"> {
  if (failure === "notFound") return { data: undefined, status: "notFound" };
  const data = (failure ? (savedData ?? remoteData) : (remoteData ?? savedData)) ?? undefined;
  if (data !== undefined) return { data, status: failure ? "saved" : "ready" };
  return { data, status: failure && savedData === null ? failure : "loading" };
}
