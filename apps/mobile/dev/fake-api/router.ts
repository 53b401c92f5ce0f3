import type { AxiosAdapter } from "axios";

export interface FakeRequest {
  pathParams: Record<string, string>;
  query: Record<string, string | number | undefined>;
  /** Parsed JSON, or the request's own object for other content types. */
  body: unknown;
  accessToken: string | null;
}

export interface FakeRoute {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** An OpenAPI path, such as `/trips/{trip_id}/invites`. */
  path: string;
  /** Returns the JSON body, or undefined for status 204. Throws `FakeApiError` to refuse. */
  handleRequest(request: FakeRequest): unknown;
}

export class FakeApiError extends Error {
  readonly status: number;

  constructor(status: number, code: string) {
    super(code);
    this.status = status;
  }
}

const compilePath = (path: string): RegExp => new RegExp(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);

export function createRouter(routes: FakeRoute[]): AxiosAdapter {
  return async (config) => {
    const { method, url = "", params = {}, data, headers } = config;
    const response = { statusText: "", headers: {}, config };
    try {
      const route = routes.find(
        (candidate) => candidate.method === method && compilePath(candidate.path).test(url),
      );
      if (!route) throw new FakeApiError(404, "notFound");
      const body = await route.handleRequest({
        pathParams: compilePath(route.path).exec(decodeURIComponent(url))?.groups ?? {},
        query: params,
        body: typeof data === "string" ? JSON.parse(data) : data,
        accessToken: headers.Authorization?.toString().replace("Bearer ", "") ?? null,
      });
      return {
        ...response,
        status: body === undefined ? 204 : 200,
        data: config.responseType === "arraybuffer" ? body : JSON.stringify(body),
      };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return {
        ...response,
        status: error.status,
        data: { code: error.message, message: `${method} ${url}` },
      };
    }
  };
}
