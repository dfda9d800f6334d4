import type { DraftLine } from '../../domain/deliveryDraft';
import { selectPpeItemsById, useAppSelector } from '../../store';
import type { Option } from '../ui';

/** Returns the sizes of the line's item, plus the line's own size if it has left the catalog. */
export function useSizeOptions({ ppeItemId, size }: DraftLine): Option<string>[] {
  const itemSizes = useAppSelector(selectPpeItemsById).get(ppeItemId)?.sizes ?? [];
  const sizes = size === null || itemSizes.includes(size) ? itemSizes : [...itemSizes, size];
  return sizes.map(value => ({ value, label: value }));
}
