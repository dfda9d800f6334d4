import type { SharedFile } from './ShareService';

export interface FileViewer {
  /** Opens a downloaded file in the system's viewer. Rejects when no app can display it. */
  viewFile(file: SharedFile): Promise<void>;
}
