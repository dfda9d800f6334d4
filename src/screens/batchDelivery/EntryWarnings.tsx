import { useTranslation } from 'react-i18next';

import { StatusNote } from '../../components/deliveries/StatusNote';
import { canReceiveDelivery } from '../../domain/batchDelivery';
import { hasExpiredCertificate, type DraftLine } from '../../domain/deliveryDraft';
import type { PpeItem } from '../../domain/types';
import { selectPpeItemsById, selectToday, useAppSelector } from '../../store';
import type { ResolvedEntry } from './useBatchEntries';

/** What the technician should know about an entry before it is signed. */
export function EntryWarnings({ entry: { file, lines } }: { entry: ResolvedEntry }) {
  const { t } = useTranslation('batchDelivery');
  const itemsById = useAppSelector(selectPpeItemsById);
  const today = useAppSelector(selectToday);
  const reason = file === undefined ? 'outsideScope' : 'terminated';

  if (!canReceiveDelivery(file)) {
    return (
      <StatusNote icon="account-cancel-outline" color="danger" text={t(`warnings.${reason}`)} />
    );
  }

  function describeLines(
    warning: 'missingSize' | 'expiredCertificate',
    isAffected: (line: DraftLine, item: PpeItem) => boolean,
  ) {
    const itemNames = lines.flatMap(line => {
      const item = itemsById.get(line.ppeItemId);
      return item && isAffected(line, item) ? line.itemName : [];
    });
    return itemNames.length > 0 && t(`warnings.${warning}`, { items: itemNames.join(', ') });
  }

  return [
    file.employee.status === 'on_leave' && t('warnings.onLeave'),
    lines.length === 0 && t('warnings.noLines'),
    describeLines('missingSize', (line, item) => line.size === null && item.sizes.length > 0),
    describeLines('expiredCertificate', (line, item) => hasExpiredCertificate(line, item, today)),
  ].map(text => text && <StatusNote key={text} icon="alert-outline" color="warning" text={text} />);
}
