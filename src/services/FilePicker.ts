export interface PickedFile {
  /** Readable by <Image> and DocumentUploader until the app exits. */
  uri: string;
  /** Null for a photo, whose generated name means nothing to the user. */
  name: string | null;
  /** As reported by the file's provider. The server judges the type by content. */
  mimeType: string | null;
  /** Null when the file's provider reports no size. */
  byteCount: number | null;
}

/** Both methods resolve to null when the user cancels, and reject on any failure. */
export interface FilePicker {
  /** Opens the system's picker for one PDF, JPEG or PNG file. */
  pickFile(): Promise<PickedFile | null>;
  /** Takes a downscaled JPEG. Requires a granted CameraPermission. */
  takePhoto(): Promise<PickedFile | null>;
}
