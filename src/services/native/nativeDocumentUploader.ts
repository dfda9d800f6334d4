import type { DocumentUploader } from '../DocumentUploader';
import { sendMultipartRequest } from '../sendMultipartRequest';

export const nativeDocumentUploader: DocumentUploader = {
  uploadFile(options) {
    const body = new FormData();
    body.append(options.jsonPartName, {
      string: JSON.stringify(options.json),
      type: 'application/json',
    });
    // The server ignores the part's name and type, but Android refuses a file part without a type.
    body.append('file', { uri: options.file.uri, name: 'file', type: 'application/octet-stream' });
    return sendMultipartRequest(body, options);
  },
};
