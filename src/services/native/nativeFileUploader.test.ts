import { exists } from '@dr.pogodin/react-native-fs';

import { UnreadableFileError } from '../FileUploader';
import { nativeFileUploader } from './nativeFileUploader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({}));

// Jest's global FormData is that of Node.js, which does not take React Native's descriptors.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const options = {
  jsonPartName: 'delivery',
  json: { id: '1' },
  filePartName: 'signature',
  fileName: 'a.png',
};

it('builds a JSON part and a PNG part, each with its content type', async () => {
  exists.mockResolvedValue(true);
  const body = await nativeFileUploader.createMultipartBody(options);
  expect(body.getParts()).toMatchObject([
    {
      fieldName: 'delivery',
      string: '{"id":"1"}',
      headers: { 'content-type': 'application/json' },
    },
    {
      fieldName: 'signature',
      uri: 'file:///documents/signatures/a.png',
      headers: { 'content-type': 'image/png' },
    },
  ]);
});

it('rejects with UnreadableFileError when the file is missing', async () => {
  exists.mockResolvedValue(false);
  await expect(nativeFileUploader.createMultipartBody(options)).rejects.toThrow(
    UnreadableFileError,
  );
});
