import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 15_000;

const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** A failed request. When no response arrived, `status` is 0 and `code` is `network_error` or `aborted`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Null and undefined values are omitted. */
  query?: QueryParameters;
  /** Sent as JSON. */
  body?: unknown;
  form?: FormData;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Resolves with a 2xx response, and rejects with `ApiError` otherwise. */
  send: (request: ApiRequest) => Promise<Response>;
  /** Like `send`, and parses the JSON body with `responseSchema`. */
  request: <Body>(responseSchema: z.ZodType<Body>, request: ApiRequest) => Promise<Body>;
  /** Like `send`, and reads the body within the request's timeout. The text has no byte order mark. */
  requestText: (request: ApiRequest) => Promise<string>;
  /** Like `requestText`, for a file whose bytes must stay unchanged. */
  requestBlob: (request: ApiRequest) => Promise<Blob>;
  /** Returns the absolute URL of a server path, such as a photo's. */
  resolveUrl: (path: string) => string;
}

export interface ApiClientOptions {
  baseUrl: string;
  token?: string | null;
  /** Called when the server rejects `token`. */
  onUnauthenticated?: () => void;
}

function buildQueryString(query: QueryParameters = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export function parseApiError(status: number, body: unknown): ApiError {
  const result = errorResponseSchema.safeParse(body);
  if (!result.success) return new ApiError(status, 'unexpected_response', `HTTP ${status} without an error body`);
  return new ApiError(status, result.data.error.code, result.data.error.message);
}

export function createApiClient({ baseUrl, token, onUnauthenticated }: ApiClientOptions): ApiClient {
  const resolveUrl = (path: string): string => baseUrl + path;

  async function readError(response: Response): Promise<ApiError> {
    // A proxy's error page is not JSON.
    const error = parseApiError(response.status, await response.json().catch(() => null));
    if (token && error.code === 'unauthenticated') onUnauthenticated?.();
    return error;
  }

  /** The timeout and `request.signal` also cover `readResponse`, since a body can stall after its headers. */
  async function fetchResult<Result>(
    request: ApiRequest,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const headers = { ...request.headers };
    if (token) headers.authorization = `Bearer ${token}`;
    if (request.body !== undefined) headers['content-type'] = 'application/json';

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(resolveUrl(request.path) + buildQueryString(request.query), {
        method: request.method,
        headers,
        body: request.form ?? JSON.stringify(request.body),
        signal: controller.signal,
      });
      if (!response.ok) throw await readError(response);
      return await readResponse(response);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const code = request.signal?.aborted ? 'aborted' : 'network_error';
      throw new ApiError(0, code, `${request.method} ${request.path} got no complete response`, { cause: error });
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    resolveUrl,
    send: (request) => fetchResult(request, (response) => Promise.resolve(response)),
    request: async (responseSchema, request) =>
      responseSchema.parse(await fetchResult(request, (response) => response.json())),
    requestText: (request) => fetchResult(request, (response) => response.text()),
    requestBlob: (request) => fetchResult(request, (response) => response.blob()),
  };
}
