import type { UploadOptions, UploadResponse } from '../../services/DocumentUploader';
import type { AppThunk } from '../types';
import { api } from './api';
import type { Document } from './generatedApi';
import { createResponseError, type ApiResult } from './httpClient';
import { OFFLINE_ERROR } from './requestError';
import { runAuthorizedTransport, type Transport } from './requests';

/** `url` is a path of openapi.yaml. */
export type DocumentUpload = Omit<UploadOptions, 'headers'>;

/** Throws when the body is not JSON, as with the page of a captive portal or a proxy. */
function readUpload({ status, body }: UploadResponse): ApiResult<Document> {
  const data = JSON.parse(body);
  return status === 200 || status === 201 ? { data } : { error: createResponseError(status, data) };
}

/**
 * Uploads a document or a new version as the signed-in user. Rejects with a RequestError. Resolves
 * to null when `upload.signal` aborts or the user signs out.
 */
export function uploadDocument(upload: DocumentUpload): AppThunk<Promise<Document | null>> {
  return async (dispatch, _getState, { services: { documentUploader }, session }) => {
    if (session === null) {
      return null;
    }
    const controller = new AbortController();
    const abortUpload = () => controller.abort();
    const signals = [session.signal, upload.signal];
    const uploadFile: Transport<Document> = ({ baseUrl, headers, signal }) =>
      documentUploader
        .uploadFile({ ...upload, url: baseUrl + upload.url, headers, signal })
        .then(readUpload)
        .catch(() => ({ error: OFFLINE_ERROR }));

    signals.forEach(signal => signal?.addEventListener('abort', abortUpload));
    const { data, error } = await dispatch(
      runAuthorizedTransport(uploadFile, session, controller.signal),
    );
    signals.forEach(signal => signal?.removeEventListener('abort', abortUpload));
    // The server may have stored the file even though the response was lost or cancelled.
    dispatch(api.util.invalidateTags(['Document']));
    if (controller.signal.aborted) {
      return null;
    }
    if (error !== undefined) {
      throw error;
    }
    return data;
  };
}
