import { exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';

import { nativeSignatureStore } from './nativeSignatureStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = { measure: callback => callback(0, 0, 1200, 400) };

beforeEach(() => {
  jest.resetAllMocks();
  captureRef.mockResolvedValue('file:///cache/capture.png');
});

it('captures a PNG with a 600-pixel long side and the aspect ratio of the view', async () => {
  await nativeSignatureStore.captureSignature(view);
  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    sizeUnit: 'px',
    width: 600,
    height: 200,
  });
});

it('moves the capture to durable storage under the returned file name', async () => {
  const fileName = await nativeSignatureStore.captureSignature(view);
  expect(fileName).toMatch(/^[0-9a-f-]{36}\.png$/);
  expect(moveFile).toHaveBeenCalledWith(
    'file:///cache/capture.png',
    `/documents/signatures/${fileName}`,
  );
});

it('excludes signatures from backups', async () => {
  await nativeSignatureStore.captureSignature(view);
  expect(mkdir).toHaveBeenCalledWith('/documents/signatures', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('rejects when the write fails', async () => {
  moveFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(nativeSignatureStore.captureSignature(view)).rejects.toThrow('ENOSPC');
});

it('deletes a stored signature', async () => {
  exists.mockResolvedValue(true);
  await nativeSignatureStore.deleteSignature('a.png');
  expect(unlink).toHaveBeenCalledWith('/documents/signatures/a.png');
});

it('ignores the deletion of a missing signature', async () => {
  exists.mockResolvedValue(false);
  await nativeSignatureStore.deleteSignature('a.png');
  expect(unlink).not.toHaveBeenCalled();
});
