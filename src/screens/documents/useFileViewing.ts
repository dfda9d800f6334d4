import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import { showToast } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store';
import { isApiError, isOfflineError, type ServerFile } from '../../store/api';
import { downloadServerFile } from '../../store/api/shareServerFile';

/** Opens a file of the server in the system's viewer. `viewFile` shows a toast instead of rejecting. */
export function useFileViewing() {
  const { t } = useTranslation('documents');
  const dispatch = useAppDispatch();
  const { fileViewer } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const isPending = useRef(false);

  async function viewFile(file: ServerFile): Promise<void> {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setProgress(0);
    try {
      const download = await dispatch(downloadServerFile(file, setProgress));
      if (download !== null) {
        await fileViewer.viewFile(download);
      }
    } catch (error) {
      if (isApiError(error) || isOfflineError(error)) {
        showErrorToast(error);
      } else {
        showToast({ tone: 'danger', message: t('detail.viewFailed') });
      }
    } finally {
      isPending.current = false;
      setProgress(null);
    }
  }

  return { viewFile, progress };
}
