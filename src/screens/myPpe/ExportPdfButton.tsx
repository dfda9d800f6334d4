import { useTranslation } from 'react-i18next';

import { usePpeFileExport } from '../../components/audit/usePpeFileExport';
import { Button } from '../../components/ui';
import type { Employee, TimelineEntry } from '../../domain/types';
import type { PagedList } from '../../hooks/usePagedList';

interface ExportPdfButtonProps {
  employee: Employee;
  timeline: PagedList<TimelineEntry>;
}

export function ExportPdfButton({ employee, timeline }: ExportPdfButtonProps) {
  const { t } = useTranslation('audit');
  const { startExport, isExporting, exportSheet } = usePpeFileExport(employee, timeline);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="file-pdf-box"
        label={t('pdf.export')}
        loading={isExporting}
        onPress={startExport}
      />
      {exportSheet}
    </>
  );
}
