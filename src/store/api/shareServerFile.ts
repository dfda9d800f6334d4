import type { DownloadResponse } from '../../services/FileDownloader';
import type { SharedFile } from '../../services/ShareService';
import { createFileName } from '../../utils/createFileName';
import type { AppThunk } from '../types';
import { createResponseError, getRequestPath, type ApiRequest, type ApiResult } from './httpClient';
import { OFFLINE_ERROR } from './requestError';
import { runAuthorizedTransport, type Transport } from './requests';

export const MIME_TYPES = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

export interface ServerFile extends Pick<ApiRequest, 'url' | 'params'> {
  /** The title of the share sheet and the base of the file name. It may contain users' text. */
  title: string;
  extension: keyof typeof MIME_TYPES;
}

/** Throws when an error body is not JSON. Any other content type is a captive portal's page. */
function readDownload(response: DownloadResponse, expectedMimeType: string): ApiResult<string> {
  if (response.status !== 200) {
    return { error: createResponseError(response.status, JSON.parse(response.errorBody ?? '')) };
  }
  return response.contentType?.startsWith(expectedMimeType)
    ? { data: response.fileUri }
    : { error: OFFLINE_ERROR };
}

/**
 * Downloads `file` as the signed-in user. Rejects with a RequestError. Signing out cancels the
 * download, which then resolves to null.
 */
export function downloadServerFile(
  file: ServerFile,
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<SharedFile | null>> {
  return async (dispatch, _getState, { services: { fileDownloader }, session }) => {
    if (session === null) {
      return null;
    }
    const fileName = createFileName(file.title, file.extension);
    const mimeType = MIME_TYPES[file.extension];
    const downloadFile: Transport<string> = ({ baseUrl, headers, signal }) =>
      fileDownloader
        .downloadFile({
          url: baseUrl + getRequestPath(file),
          headers,
          fileName,
          signal,
          onProgress,
        })
        .then(response => readDownload(response, mimeType))
        .catch(() => ({ error: OFFLINE_ERROR }));

    const { data: fileUri, error } = await dispatch(runAuthorizedTransport(downloadFile, session));
    if (session.signal.aborted) {
      return null;
    }
    if (error !== undefined) {
      throw error;
    }
    return { title: file.title, fileUri, fileName, mimeType };
  };
}

/** Runs downloadServerFile and opens the share sheet. Rejects with an Error when the sheet fails. */
export function shareServerFile(
  file: ServerFile,
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<'shared' | 'cancelled'>> {
  return async (dispatch, _getState, { services: { shareService } }) => {
    const download = await dispatch(downloadServerFile(file, onProgress));
    return download === null ? 'cancelled' : shareService.shareFile(download);
  };
}
