import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDeliverySchema } from '../../components/deliveries/deliverySchema';
import type { DraftLine } from '../../domain/deliveryDraft';
import { selectPpeItemsById, useAppSelector } from '../../store';

/** Validates lines with the delivery form's schema. */
export function useLineValidation() {
  const { t } = useTranslation('deliveries');
  const itemsById = useAppSelector(selectPpeItemsById);
  const schema = useMemo(
    () => createDeliverySchema(t, itemsById).shape.lines.element,
    [t, itemsById],
  );
  const listIssues = (line: DraftLine) => schema.safeParse(line).error?.issues ?? [];

  return {
    findErrorMessage: (lines: DraftLine[]) => lines.flatMap(listIssues)[0]?.message,
    getLineErrors(line: DraftLine) {
      const issues = listIssues(line);
      const findIssue = (field: keyof DraftLine) => issues.find(({ path }) => path[0] === field);
      return {
        quantity: findIssue('quantity'),
        ppeItemId: findIssue('ppeItemId'),
        closing: { quantity: findIssue('closing') },
      };
    },
  };
}
