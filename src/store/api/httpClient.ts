import type { ApiError } from './generatedApi';
import { OFFLINE_ERROR, type RequestError } from './requestError';

// Hermes provides btoa, but React Native's types do not declare it.
declare function btoa(binaryText: string): string;

export const REQUEST_TIMEOUT_MS = 15_000;
/** A signature of 512 KB needs this long on a weak mobile connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

export interface ApiRequest {
  /** A path of openapi.yaml. */
  url: string;
  method?: string;
  params?: Record<string, string | number | boolean | undefined>;
  /** FormData is sent as is, any other value as JSON. */
  body?: unknown;
}

export type ApiResult<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestError };

export interface ConnectionOptions {
  baseUrl: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

export function getRequestPath({ url, params = {} }: ApiRequest): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${url}?${pairs.join('&')}` : url;
}

async function readDataUri(response: Response): Promise<string> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const binaryText = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return `data:image/png;base64,${btoa(binaryText)}`;
}

/** Throws when the body is not JSON, as with the page of a captive portal or a proxy. */
async function readResponse(response: Response) {
  if (response.status === 204) {
    return null;
  }
  const isImage = response.headers.get('Content-Type') === 'image/png';
  return isImage ? readDataUri(response) : response.json();
}

export function createResponseError(status: number, body: Partial<ApiError> | null): RequestError {
  return typeof body?.code === 'string' && typeof body.message === 'string'
    ? {
        kind: 'api',
        status,
        code: body.code,
        message: body.message,
        fields: body.fields,
        recovery: body.recovery,
      }
    : OFFLINE_ERROR;
}

/** Sends one request and never rejects. A PNG response becomes a data URI. */
export async function sendHttpRequest<Data>(
  request: ApiRequest,
  { baseUrl, headers, signal }: ConnectionOptions,
): Promise<ApiResult<Data>> {
  const { method = 'GET', body } = request;
  const isUpload = body instanceof FormData;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(baseUrl + getRequestPath(request), {
      method,
      headers:
        isUpload || body === undefined
          ? headers
          : { ...headers, 'Content-Type': 'application/json' },
      body: isUpload ? body : JSON.stringify(body),
      signal: controller.signal,
    });
    const data = await readResponse(response);
    return response.ok ? { data } : { error: createResponseError(response.status, data) };
  } catch {
    return { error: OFFLINE_ERROR };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
