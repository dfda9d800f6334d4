import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getCalendarDate } from '../../domain/dates';
import {
  createLineClosing,
  findLatestDeliveredAt,
  getClosingFields,
} from '../../domain/lineClosing';
import type { LineInUse, PpeFile, ReturnInput } from '../../domain/types';
import { useClock } from '../../hooks/useClock';
import { enqueueReturns, selectDueContext, useAppDispatch, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { createClosingSchema } from '../deliveries/deliverySchema';
import { FormDateField, showErrorToast } from '../form';
import { Button, Sheet, showToast } from '../ui';
import { ClosingFields } from './ClosingFields';
import { restoreClosing } from '../../domain/queueDraft';

interface ReturnSheetProps {
  file: PpeFile;
  lines: LineInUse[];
  /** The failed return that the sheet edits and replaces. `lines` then holds only its line. */
  failedInput?: ReturnInput;
  onClose: () => void;
}

export function ReturnSheet({ file: { employee }, lines, failedInput, onClose }: ReturnSheetProps) {
  const { t } = useTranslation('returns');
  const { t: translateDeliveries } = useTranslation('deliveries');
  const dispatch = useAppDispatch();
  const clock = useClock();
  const dueContext = useAppSelector(selectDueContext);
  // The button stays pressable while the sheet animates out.
  const isSaved = useRef(false);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ closings: z.array(createClosingSchema(translateDeliveries)), date: z.iso.date() }),
    ),
    defaultValues: {
      closings: lines.map(line =>
        failedInput
          ? restoreClosing({ ...failedInput, returnId: failedInput.id }, line)
          : createLineClosing(line, employee.status, dueContext),
      ),
      date: failedInput
        ? getCalendarDate(failedInput.returnedAt, dueContext.timeZone)
        : dueContext.today,
    },
    mode: 'onChange',
  });
  const { value: closings, onChange } = useController({ control, name: 'closings' }).field;
  const latestDeliveredAt = findLatestDeliveredAt(closings);

  const saveReturns = handleSubmit(async values => {
    if (isSaved.current) {
      return;
    }
    const chosenDate = values.date === formState.defaultValues?.date ? null : values.date;
    const inputs = values.closings.map(closing => ({
      ...getClosingFields(closing),
      id: closing.returnId,
      returnedAt:
        failedInput && chosenDate === null
          ? failedInput.returnedAt
          : clock.getTimestampForDate(chosenDate, closing.line.deliveredAt),
    }));
    try {
      await dispatch(enqueueReturns({ employeeId: employee.id, inputs }));
    } catch (error) {
      showErrorToast(error);
      return;
    }
    isSaved.current = true;
    showToast({ tone: 'success', message: t('return.saved', { count: inputs.length }) });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('return.title', { count: lines.length, item: lines[0]?.itemName })}
      subtitle={joinDetails(employee.name, employee.registrationNo)}
      onClose={onClose}
      footer={
        <Button label={t('return.save', { count: lines.length })} onPress={() => saveReturns()} />
      }
    >
      {closings.map((closing, index) => (
        <ClosingFields
          key={closing.returnId}
          kind="return"
          closing={closing}
          isOneOfSeveral={closings.length > 1}
          quantityError={formState.errors.closings?.[index]?.quantity?.message}
          onChange={changed =>
            onChange(closings.map(other => (other === closing ? changed : other)))
          }
        />
      ))}
      <FormDateField
        control={control}
        name="date"
        label={t('return.date')}
        minimumDate={latestDeliveredAt && getCalendarDate(latestDeliveredAt, dueContext.timeZone)}
        maximumDate={dueContext.today}
      />
    </Sheet>
  );
}
