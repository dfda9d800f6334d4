import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/form/requestErrors';
import { showToast } from '../components/ui';
import { useAppDispatch } from '../store';
import { isApiError, isOfflineError, shareServerFile, type ServerFile } from '../store/api';

/** Shares a file of the server. `shareFile` shows a toast instead of rejecting. */
export function useFileSharing() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);

  async function shareFile(file: ServerFile): Promise<void> {
    try {
      await dispatch(shareServerFile(file, setProgress));
    } catch (error) {
      if (isApiError(error) || isOfflineError(error)) {
        showErrorToast(error);
      } else {
        showToast({ tone: 'danger', message: t('error.notShared') });
      }
    } finally {
      setProgress(null);
    }
  }

  return {
    shareFile,
    /** The downloaded fraction, or null while no data is being received. */
    progress: progress !== null && progress < 1 ? progress : null,
  };
}
