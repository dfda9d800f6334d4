import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { KitEntry } from '../../domain/types';
import { selectPpeItemsById, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { CategoryTile } from '../ppe/CategoryTile';
import { ListRow } from '../ui';

type KitEntryRowProps = Pick<
  ComponentProps<typeof ListRow>,
  'badge' | 'trailingAction' | 'footer' | 'onPress'
> & {
  entry: KitEntry;
  /** For a row whose `trailingAction` shows the quantity. */
  hideQuantity?: boolean;
  isMissing?: boolean;
};

export function KitEntryRow({ entry, hideQuantity, isMissing, ...rowProps }: KitEntryRowProps) {
  const { t } = useTranslation(['kits', 'catalog']);
  const itemsById = useAppSelector(selectPpeItemsById);
  const item = itemsById.get(entry.ppeItemId);
  if (item === undefined) {
    return null;
  }
  const intervalDays = entry.replaceIntervalDays ?? item.replaceIntervalDays;
  const alternativeNames = entry.alternativePpeItemIds.flatMap(id => itemsById.get(id)?.name ?? []);
  const details = joinDetails(
    item.archived && t('catalog:archived'),
    intervalDays === null ? t('catalog:noInterval') : t('entry.interval', { count: intervalDays }),
  );
  return (
    <ListRow
      {...rowProps}
      leading={<CategoryTile category={item.category} dueStatus={isMissing ? 'overdue' : 'none'} />}
      title={hideQuantity || entry.quantity === 1 ? item.name : `${item.name} × ${entry.quantity}`}
      subtitle={[...alternativeNames.map(name => t('entry.alternative', { name })), details].join(
        '\n',
      )}
    />
  );
}
