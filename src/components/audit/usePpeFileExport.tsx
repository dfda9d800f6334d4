import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '../../domain/history';
import type { Employee } from '../../domain/types';
import { useFileSharing } from '../../hooks/useFileSharing';
import type { PagedList } from '../../hooks/usePagedList';
import { selectIsOffline, useAppSelector } from '../../store';
import { Banner, Button, CardGroup, Sheet, showToast, SwitchRow, usePendingPress } from '../ui';

/** Shares the PDF of `employee`, after a sheet when `history` gives the user something to decide. */
export function usePpeFileExport(employee: Employee, history: PagedList<HistoryEntry>) {
  const { t } = useTranslation('audit');
  const isOffline = useAppSelector(selectIsOffline);
  const { shareFile } = useFileSharing();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [includeStatusReasons, setIncludeStatusReasons] = useState(false);

  const unsentCount = history.items.filter(entry => entry.unsentState).length;
  // A page that is not loaded can hold a status change.
  const mayHaveStatusChanges =
    employee.status !== 'active' ||
    history.hasMore ||
    history.items.some(entry => entry.statusChange);

  function closeSheet() {
    setIsSheetOpen(false);
    setIncludeStatusReasons(false);
  }

  const { isPending: isExporting, handlePress: sharePdf } = usePendingPress(() => {
    closeSheet();
    return shareFile({
      url: `/companies/${employee.companyId}/employees/${employee.id}/ppe-file.pdf`,
      params: { includeStatusReasons },
      title: t('pdf.fileName', { name: employee.name }),
      extension: 'pdf',
    });
  });

  function startExport() {
    if (isOffline) {
      showToast({ tone: 'warning', message: t('pdf.connectionRequired') });
    } else if (mayHaveStatusChanges || unsentCount > 0) {
      setIsSheetOpen(true);
    } else {
      sharePdf();
    }
  }

  const exportSheet = (
    <Sheet
      visible={isSheetOpen}
      title={t('pdf.sheetTitle')}
      subtitle={employee.name}
      onClose={closeSheet}
      footer={<Button icon="share-variant-outline" label={t('pdf.share')} onPress={sharePdf} />}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('pdf.unsent', { count: unsentCount })}
        />
      )}
      {mayHaveStatusChanges && (
        <CardGroup>
          <SwitchRow
            label={t('statusReasons.label')}
            description={t('statusReasons.description')}
            value={includeStatusReasons}
            onChange={setIncludeStatusReasons}
          />
        </CardGroup>
      )}
    </Sheet>
  );

  return { startExport, isExporting, exportSheet };
}
