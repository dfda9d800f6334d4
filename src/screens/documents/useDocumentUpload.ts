import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '../../store';
import { uploadDocument, type DocumentUpload } from '../../store/api/uploadDocument';

/** Runs one upload at a time, and cancels it when the screen unmounts. */
export function useDocumentUpload() {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  /** Resolves to null when cancelled. Rejects with a RequestError. */
  function startUpload(upload: DocumentUpload) {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setProgress(0);
    return dispatch(uploadDocument({ ...upload, signal, onProgress: setProgress })).finally(() =>
      setProgress(null),
    );
  }

  return {
    startUpload,
    cancelUpload: () => controller.current?.abort(),
    /** The uploaded fraction, or null while no upload runs. */
    progress,
  };
}
