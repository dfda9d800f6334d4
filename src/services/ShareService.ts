export interface ShareContent {
  /** The title of Android's chooser and the subject of an e-mail. */
  title: string;
  /** Plain text, which may contain a URL. */
  message: string;
}

export interface SharedFile extends Pick<ShareContent, 'title'> {
  /** A URI returned by FileDownloader.downloadFile. */
  fileUri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareService {
  /** Opens the system's share sheet. Rejects when sharing fails. */
  shareText(content: ShareContent): Promise<'shared' | 'cancelled'>;
  /** Opens the system's share sheet with a downloaded file. Rejects when sharing fails. */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
}
