import { useTranslation } from 'react-i18next';

import { KitEntryRow } from '../../components/kits/KitEntryRow';
import { Badge, CardGroup, SectionHeader } from '../../components/ui';
import { findKitGaps } from '../../domain/kits';
import type { PpeFile } from '../../domain/types';
import { selectEmployeeKit, useAppSelector } from '../../store';

/** The kit gaps of an active employee. Renders nothing when there are none. */
export function MissingItemsSection({ file }: { file: PpeFile }) {
  const { t } = useTranslation(['coverage', 'common']);
  const kit = useAppSelector(state => selectEmployeeKit(state, file.employee.id));
  const missingEntries = findKitGaps(file, kit);
  if (file.employee.status !== 'active' || missingEntries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('file.title')} detail={kit?.name} />
      <CardGroup testID="missing-items">
        {missingEntries.map(entry => (
          <KitEntryRow
            key={entry.ppeItemId}
            entry={entry}
            isMissing
            badge={<Badge tone="danger" label={t('file.missing')} />}
          />
        ))}
      </CardGroup>
    </>
  );
}
