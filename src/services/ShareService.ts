export interface ShareContent {
  /** The title of Android's chooser and the subject of an e-mail. */
  title: string;
  /** Plain text, which may contain a URL. */
  message: string;
}

export interface ShareService {
  /** Opens the system's share sheet. Rejects when sharing fails. */
  shareText(content: ShareContent): Promise<'shared' | 'cancelled'>;
}
