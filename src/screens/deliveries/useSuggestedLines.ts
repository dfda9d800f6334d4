import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftLine } from '../../domain/deliveryDraft';
import { suggestDeliveryLines } from '../../domain/deliverySuggestions';
import { isEntryItem } from '../../domain/kits';
import type { PpeFile } from '../../domain/types';
import {
  selectDueContext,
  selectEmployeeKit,
  selectPpeItemsById,
  useAppSelector,
} from '../../store';

/** Suggests lines once, so that a later change of the snapshot does not alter the form. */
export function useSuggestedLines(file: PpeFile, isEnabled: boolean) {
  const { t } = useTranslation('deliveries');
  const kit = useAppSelector(state => selectEmployeeKit(state, file.employee.id));
  const itemsById = useAppSelector(selectPpeItemsById);
  const dueContext = useAppSelector(selectDueContext);
  const [suggestedLines] = useState(() =>
    isEnabled ? suggestDeliveryLines(file, kit, itemsById, dueContext) : [],
  );
  const isSuggested = (line: DraftLine) => suggestedLines.some(({ id }) => id === line.id);

  /** Names the origin of the suggestions among `lines`. Undefined when none is left. */
  function getSourceLabel(lines: DraftLine[]): string | undefined {
    const itemIds = lines.filter(isSuggested).map(line => line.ppeItemId);
    if (kit?.entries.some(entry => itemIds.some(id => isEntryItem(entry, id)))) {
      return t('suggestion.fromKit', { name: kit.name });
    }
    return itemIds.length > 0 ? t('suggestion.due') : undefined;
  }

  return { suggestedLines, isSuggested, getSourceLabel };
}
