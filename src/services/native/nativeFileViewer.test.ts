import { viewDocument } from '@react-native-documents/viewer';

import { nativeFileViewer } from './nativeFileViewer';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));

const file = {
  title: 'Policy',
  fileUri: 'file:///a.pdf',
  fileName: 'a.pdf',
  mimeType: 'application/pdf',
};

it('opens the file with its type and title', async () => {
  await nativeFileViewer.viewFile(file);
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///a.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Policy',
  });
});

it('rejects when no app can display the file', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(nativeFileViewer.viewFile(file)).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});
