import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { createQuantitySchema } from '../../components/deliveries/deliverySchema';
import { useSizeOptions } from '../../components/deliveries/useSizeOptions';
import {
  FormChipGroup,
  FormDateField,
  FormFieldError,
  FormStepper,
  FormTextField,
  showErrorToast,
} from '../../components/form';
import { Button, Sheet, showToast, Text } from '../../components/ui';
import {
  createLineInput,
  MAX_CERTIFICATE_LENGTH,
  MAX_QUANTITY,
  MIN_QUANTITY,
  type DraftLine,
} from '../../domain/deliveryDraft';
import type { CalendarDate, DeliveryInput } from '../../domain/types';
import { useClock } from '../../hooks/useClock';
import { enqueueDelivery, selectToday, useAppDispatch, useAppSelector } from '../../store';

interface PriorRecordSheetProps {
  employeeId: string;
  line: DraftLine;
  /** The date of the previous prior record. There is no other default, as the date is evidence. */
  initialDate: CalendarDate | null;
  onSaved: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Queues `line` as a record of its own: PPE that the employee received before Gearproof. */
export function PriorRecordSheet(props: PriorRecordSheetProps) {
  const { employeeId, line, initialDate, onSaved, onClose } = props;
  const { t } = useTranslation('deliveries');
  const dispatch = useAppDispatch();
  const clock = useClock();
  const today = useAppSelector(selectToday);
  const sizeOptions = useSizeOptions(line);
  const [id] = useState(() => createUuid());
  const schema = z.object({
    date: z.iso
      .date()
      .nullable()
      .pipe(z.string(t('priorRecord.dateRequired'))),
    quantity: createQuantitySchema(t),
    size: z.string().nullable(),
    certificateNo: z.string(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      date: initialDate,
      quantity: line.quantity,
      size: line.size,
      certificateNo: line.certificateNo,
    },
  });

  const savePriorRecord = handleSubmit(async ({ date, ...lineValues }) => {
    const input: DeliveryInput = {
      id,
      employeeId,
      deliveredAt: clock.getTimestampForDate(date),
      confirmMethod: 'prior_record',
      lines: [createLineInput({ ...line, ...lineValues })],
    };
    try {
      await dispatch(enqueueDelivery({ input }));
    } catch (error) {
      showErrorToast(error);
      return;
    }
    showToast({ tone: 'success', message: t('priorRecord.saved') });
    onSaved(date);
  });

  return (
    <Sheet
      visible
      title={t('priorRecord.action')}
      subtitle={line.itemName}
      onClose={onClose}
      footer={<Button label={t('priorRecord.save')} onPress={() => savePriorRecord()} />}
    >
      <Text variant="secondary" color="textSecondary">
        {t('priorRecord.description')}
      </Text>
      <FormDateField
        control={control}
        name="date"
        label={t('priorRecord.date')}
        maximumDate={today}
      />
      <View>
        <View style={styles.quantityRow}>
          <Text>{t('priorRecord.quantity')}</Text>
          <FormStepper
            control={control}
            name="quantity"
            label={t('priorRecord.quantity')}
            min={MIN_QUANTITY}
            max={MAX_QUANTITY}
          />
        </View>
        <FormFieldError control={control} name="quantity" />
      </View>
      {sizeOptions.length > 0 && (
        <FormChipGroup
          control={control}
          name="size"
          label={t('details.size')}
          options={sizeOptions}
        />
      )}
      <FormTextField
        optional
        control={control}
        name="certificateNo"
        label={t('details.certificate')}
        hint={t('details.certificateHint')}
        maxLength={MAX_CERTIFICATE_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
