import type { UploadOptions, UploadResponse } from './DocumentUploader';

/** The longest interval without progress. A slow transfer has no limit on its total duration. */
export const IDLE_TIMEOUT_MS = 60_000;

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export function sendMultipartRequest(
  body: FormData,
  { url, headers, signal, onProgress }: UploadOptions,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      throw new Error(`Upload to ${url} was aborted`);
    }
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);

    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    // Follows load, error and abort. After load, the rejection has no effect.
    request.onloadend = () => {
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', abortRequest);
      reject(new Error(`Upload to ${url} failed or was aborted`));
    };
    signal?.addEventListener('abort', abortRequest);
    request.send(body);
  });
}
