export interface FakeRequest {
  /** The capture groups of the route's path pattern. */
  pathParams: string[];
  query: URLSearchParams;
  now: number;
}

export interface FakeResponse {
  status: number;
  contentType: string;
  body: string | ArrayBuffer;
}

/** Thrown by a route handler to answer with `status`, in the error format of the route's provider. */
export class HttpError extends Error {
  readonly status: number;
  /** The last segment of an NWS problem type, such as `InvalidPoint`. */
  readonly problemType: string | undefined;

  constructor(status: number, message: string, problemType?: string) {
    super(message);
    this.status = status;
    this.problemType = problemType;
  }
}

export function createJsonResponse(body: object, contentType = 'application/json', status = 200): FakeResponse {
  return {status, contentType, body: JSON.stringify(body)};
}

/** Returns the comma-separated values of `name`. Of a repeated parameter, only the last occurrence counts. */
export function getListParameter(query: URLSearchParams, name: string): string[] | undefined {
  return query.getAll(name).at(-1)?.split(',');
}
