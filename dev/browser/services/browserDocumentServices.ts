import type { DocumentUploader } from '../../../src/services/DocumentUploader';
import type { FilePicker, PickedFile } from '../../../src/services/FilePicker';
import type { FileViewer } from '../../../src/services/FileViewer';
import { sendMultipartRequest } from '../../../src/services/sendMultipartRequest';

function openFileDialog(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              name: file.name,
              mimeType: file.type,
              byteCount: file.size,
            }
          : null,
      );
    });
    input.click();
  });
}

/** A JPEG file stands in for a photo. */
export const browserFilePicker: FilePicker = {
  pickFile: () => openFileDialog('application/pdf,image/jpeg,image/png'),
  async takePhoto() {
    const file = await openFileDialog('image/jpeg');
    return file && { ...file, name: null };
  },
};

export const browserDocumentUploader: DocumentUploader = {
  async uploadFile(options) {
    const body = new FormData();
    const json = new Blob([JSON.stringify(options.json)], { type: 'application/json' });
    const content = await (await fetch(options.file.uri)).arrayBuffer();
    body.append(options.jsonPartName, json);
    body.append('file', new Blob([content], { type: 'application/octet-stream' }), 'file');
    return sendMultipartRequest(body, options);
  },
};

export const browserFileViewer: FileViewer = {
  async viewFile({ fileUri }) {
    window.open(fileUri, '_blank');
  },
};
