import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditExport } from '../../domain/types';
import { useFileSharing } from '../../hooks/useFileSharing';

export interface AuditExportDownload {
  exportId: string;
  progress: number | null;
}

/** Shares one export at a time. The state is outside the rows, because the list recycles them. */
export function useAuditExportSharing(companyId: string) {
  const { t } = useTranslation('audit');
  const { shareFile, progress } = useFileSharing();
  const [exportId, setExportId] = useState<string>();
  // A second press can arrive before the state update is rendered.
  const isSharing = useRef(false);

  function shareExport({ id, fromDate, toDate }: AuditExport): void {
    if (isSharing.current) {
      return;
    }
    isSharing.current = true;
    setExportId(id);
    shareFile({
      url: `/companies/${companyId}/exports/${id}/file`,
      title: t('exports.fileName', { fromDate, toDate }),
      extension: 'zip',
    }).finally(() => {
      isSharing.current = false;
      setExportId(undefined);
    });
  }

  return { shareExport, download: exportId === undefined ? undefined : { exportId, progress } };
}
