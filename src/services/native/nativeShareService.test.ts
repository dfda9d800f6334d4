import Share from 'react-native-share';

import { nativeShareService } from './nativeShareService';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openShareSheet = jest.mocked(Share.open);
const content = { title: 'Confirmation link', message: 'https://gearproof.test/confirm/token' };

describe('nativeShareService', () => {
  it('passes the text to the share sheet and reports that it was shared', async () => {
    openShareSheet.mockResolvedValue({ success: true, message: 'com.whatsapp' });

    await expect(nativeShareService.shareText(content)).resolves.toBe('shared');
    expect(openShareSheet).toHaveBeenLastCalledWith({
      title: 'Confirmation link',
      subject: 'Confirmation link',
      message: 'https://gearproof.test/confirm/token',
      failOnCancel: false,
    });
  });

  it('passes a file to the share sheet by URI', async () => {
    openShareSheet.mockResolvedValue({ success: true, message: 'com.whatsapp' });

    await nativeShareService.shareFile({
      title: 'File',
      fileUri: 'file:///cache/File.pdf',
      fileName: 'File.pdf',
      mimeType: 'application/pdf',
    });

    expect(openShareSheet.mock.lastCall?.[0]).toMatchObject({
      url: 'file:///cache/File.pdf',
      type: 'application/pdf',
    });
  });

  it('reports a dismissed share sheet as cancelled', async () => {
    openShareSheet.mockResolvedValue({ success: false, dismissedAction: true, message: '' });

    await expect(nativeShareService.shareText(content)).resolves.toBe('cancelled');
  });

  it('rejects when sharing fails', async () => {
    openShareSheet.mockRejectedValue(new Error('not_available'));

    await expect(nativeShareService.shareText(content)).rejects.toThrow('not_available');
  });
});
