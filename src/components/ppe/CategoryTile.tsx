import type { DueStatus } from '../../domain/dueState';
import type { PpeCategory } from '../../domain/types';
import { IconTile } from '../ui';
import { CATEGORY_ICONS } from './categoryIcons';
import { DUE_TONES } from './dueTones';

interface CategoryTileProps {
  category: PpeCategory;
  /** Tints the tile when the item needs attention. */
  dueStatus?: DueStatus;
}

export function CategoryTile({ category, dueStatus }: CategoryTileProps) {
  const isUrgent = dueStatus === 'overdue' || dueStatus === 'dueSoon';
  return (
    <IconTile icon={CATEGORY_ICONS[category]} tone={isUrgent ? DUE_TONES[dueStatus] : 'primary'} />
  );
}
