import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormTextField } from '../../../components/form';
import { Banner, Button, ChipGroup, SegmentedControl, Sheet } from '../../../components/ui';
import { getTransitionKind, TARGET_STATUSES } from '../../../domain/statusChanges';
import type { EmployeeStatus, PpeFile } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectIsOffline, selectToday, useAppSelector } from '../../../store';
import { joinDetails } from '../../../utils/joinDetails';
import { useStatusForm, type StatusSavedHandler } from './useStatusForm';

const REASON_KEYS = {
  leave: ['medicalLeave', 'workAccident', 'parentalLeave', 'vacation'],
  resumption: ['endOfLeave', 'medicalClearance'],
  termination: ['resignation', 'dismissal', 'endOfContract', 'retirement'],
  rehire: ['newContract', 'reinstatement'],
} as const;

interface ChangeStatusSheetProps {
  file: PpeFile;
  returnableLineCount: number;
  onSaved: StatusSavedHandler;
  onClose: () => void;
}

/** It is open while it is mounted. */
export function ChangeStatusSheet(props: ChangeStatusSheetProps) {
  const { file, returnableLineCount, onSaved, onClose } = props;
  const { t } = useTranslation(['status', 'domain']);
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const isOffline = useAppSelector(selectIsOffline);
  // Read once: the snapshot holds the new status before the request resolves.
  const [{ employee, scheduledStatusChange }] = useState(file);
  const { form, submitChange } = useStatusForm(employee, onSaved);
  const { control, formState, setValue } = form;
  const [to, effectiveDate, reason] = useWatch({
    control,
    name: ['to', 'effectiveDate', 'reason'],
  });

  const kind = getTransitionKind(employee.status, to);
  const isScheduled = effectiveDate > today;
  const isTermination = kind === 'termination' && !isScheduled;
  const suggestions = REASON_KEYS[kind].map(key => t(`reasons.${key}`));
  const statusOptions = TARGET_STATUSES[employee.status].map(value => ({
    value,
    label:
      getTransitionKind(employee.status, value) === 'rehire'
        ? t('form.rehireOption')
        : t(`domain:employeeStatus.${value}`),
  }));

  function selectStatus(status: EmployeeStatus) {
    if (status !== to && suggestions.includes(reason)) {
      setValue('reason', '');
    }
    setValue('to', status, { shouldValidate: true });
  }

  const footer = (
    <>
      {isOffline && <Banner tone="warning" icon="cloud-off-outline" message={t('form.offline')} />}
      <Button
        variant={isTermination ? 'danger' : 'primary'}
        label={t(`submit.${isScheduled ? 'schedule' : kind}`)}
        disabled={isOffline || (isScheduled && scheduledStatusChange !== undefined)}
        onPress={submitChange}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('form.title')}
      subtitle={joinDetails(employee.name, t(`domain:employeeStatus.${employee.status}`))}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('form.newStatus')}
        options={statusOptions}
        value={to}
        error={formState.errors.to?.message}
        onChange={selectStatus}
      />
      <FormDateField
        control={control}
        name="effectiveDate"
        label={t('form.effectiveDate')}
        minimumDate={employee.hireDate ?? undefined}
      />
      {scheduledStatusChange && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          message={t(isScheduled ? 'notice.alreadyScheduled' : 'notice.cancelsScheduled', {
            status: t(`domain:employeeStatus.${scheduledStatusChange.to}`),
            date: formatDate(scheduledStatusChange.effectiveDate),
          })}
        />
      )}
      {isScheduled && !scheduledStatusChange && (
        <Banner
          icon="calendar-clock"
          message={t('notice.scheduled', { date: formatDate(effectiveDate) })}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('form.reason')}
        placeholder={t('form.reasonPlaceholder')}
        enterKeyHint="done"
      />
      <ChipGroup
        accessibilityLabel={t('form.suggestions')}
        options={suggestions.map(label => ({ value: label, label }))}
        value={reason}
        onChange={suggestion => setValue('reason', suggestion, { shouldValidate: true })}
      />
      {isTermination && returnableLineCount > 0 && (
        <Banner
          icon="keyboard-return"
          message={t('notice.returns', { count: returnableLineCount })}
        />
      )}
    </Sheet>
  );
}
