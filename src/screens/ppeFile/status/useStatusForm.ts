import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showFormError } from '../../../components/form';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { getTransitionKind, TARGET_STATUSES } from '../../../domain/statusChanges';
import type { Employee, StatusChange, StatusChangeInput } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectToday, useAppSelector } from '../../../store';
import { useCreateStatusChangeMutation } from '../../../store/api';
import { getFirstName } from '../../../utils/getFirstName';

/** `message` is the user's sentence for the saved `change`. */
export type StatusSavedHandler = (change: StatusChange, message: string) => void;

export function useStatusForm(employee: Employee, onSaved: StatusSavedHandler) {
  const { t } = useTranslation(['status', 'ppeFile']);
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const [createStatusChange] = useCreateStatusChangeMutation();
  // The button stays pressable while the sheet animates out.
  const isSaved = useRef(false);

  const schema = z.object({
    to: z.enum(['active', 'on_leave', 'terminated']),
    effectiveDate: z.iso.date(),
    reason: z
      .string()
      .trim()
      .min(1, t('form.reasonRequired'))
      .max(MAX_NOTE_LENGTH, t('ppeFile:void.reasonTooLong', { maxLength: MAX_NOTE_LENGTH })),
  });
  const form = useForm<StatusChangeInput>({
    resolver: zodResolver(schema),
    defaultValues: { to: TARGET_STATUSES[employee.status][0], effectiveDate: today, reason: '' },
  });

  function describeResult(change: StatusChange): string {
    const kind =
      change.state === 'scheduled' ? 'schedule' : getTransitionKind(change.from, change.to);
    const message = t(`saved.${kind}`, {
      name: getFirstName(employee.name),
      date: formatDate(change.effectiveDate),
    });
    return change.cancelledChangeId ? t('saved.withCancellation', { message }) : message;
  }

  async function saveChange(statusChangeInput: StatusChangeInput) {
    if (isSaved.current) {
      return;
    }
    try {
      const change = await createStatusChange({
        companyId: employee.companyId,
        employeeId: employee.id,
        statusChangeInput,
      }).unwrap();
      isSaved.current = true;
      onSaved(change, describeResult(change));
    } catch (error) {
      showFormError(form, error);
    }
  }

  return { form, submitChange: () => form.handleSubmit(saveChange)() };
}
