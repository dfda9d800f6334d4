import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { createLineInput, type DraftLine } from '../../domain/deliveryDraft';
import { findLatestDeliveredAt } from '../../domain/lineClosing';
import type { Acknowledgement, DeliveryInput } from '../../domain/types';
import { useClock } from '../../hooks/useClock';
import {
  enqueueDelivery,
  selectAcknowledgement,
  selectPpeItemsById,
  selectToday,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { showErrorToast } from '../form';
import { showToast } from '../ui';
import { createDeliverySchema, type DeliveryValues } from './deliverySchema';
import { useDeliveryLocation, type DeliveryLocation } from './useDeliveryLocation';

/** A delivery that awaits its signature. A later change of the snapshot does not affect it. */
export interface SignatureRequest {
  input: DeliveryInput;
  acknowledgement: Acknowledgement;
  location: DeliveryLocation;
  /** Where to go once it is saved. */
  destination: 'ppeFile' | 'previousScreen';
}

interface DeliveryFormOptions {
  employeeId: string;
  initialLines: DraftLine[];
  destination: SignatureRequest['destination'];
  /** Called after an online request is queued. A signed delivery is saved by the Signature screen. */
  onRequestSaved: () => void;
}

/** The values, validation and submission shared by the delivery form and the Replace sheet. */
export function useDeliveryForm(options: DeliveryFormOptions) {
  const { employeeId, initialLines, destination, onRequestSaved } = options;
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const clock = useClock();
  const today = useAppSelector(selectToday);
  const itemsById = useAppSelector(selectPpeItemsById);
  const acknowledgement = useAppSelector(selectAcknowledgement);
  const { location, waitForCoordinates } = useDeliveryLocation();
  const [deliveryId] = useState(() => createUuid());
  // The button stays pressable while its screen or sheet animates out.
  const isSaved = useRef(false);

  const form = useForm<DeliveryValues>({
    resolver: zodResolver(createDeliverySchema(t, itemsById)),
    defaultValues: { lines: initialLines, date: today, confirmMethod: 'onsite' },
    mode: 'onChange',
  });
  const { control } = form;
  const { value: lines, onChange } = useController({ control, name: 'lines' }).field;
  const [date, confirmMethod] = useWatch({ control, name: ['date', 'confirmMethod'] });
  const setLines: (nextLines: DraftLine[]) => void = onChange;

  function updateLine(lineId: string, changes: Partial<DraftLine>) {
    setLines(
      form.getValues('lines').map(line => (line.id === lineId ? { ...line, ...changes } : line)),
    );
  }

  async function saveOnlineRequest(input: DeliveryInput) {
    try {
      await dispatch(enqueueDelivery({ input: { ...input, ...(await waitForCoordinates()) } }));
    } catch (error) {
      showErrorToast(error);
      return;
    }
    isSaved.current = true;
    showToast({ tone: 'success', message: t('requestSaved') });
    onRequestSaved();
  }

  const submitDelivery = form.handleSubmit(async values => {
    if (isSaved.current || acknowledgement === null) {
      return;
    }
    Keyboard.dismiss();
    const closings = values.lines.flatMap(line => line.closing ?? []);
    const chosenDate = values.date === form.formState.defaultValues?.date ? null : values.date;
    const input: DeliveryInput = {
      id: deliveryId,
      employeeId,
      deliveredAt: clock.getTimestampForDate(chosenDate, findLatestDeliveredAt(closings)),
      confirmMethod: values.confirmMethod,
      acknowledgementVersion: acknowledgement.version,
      lines: values.lines.map(createLineInput),
    };
    if (values.confirmMethod === 'online') {
      await saveOnlineRequest(input);
    } else {
      navigation.navigate('Signature', { input, acknowledgement, location, destination });
    }
  });

  return {
    form,
    deliveryId,
    lines,
    lineErrors: form.formState.errors.lines,
    date,
    location,
    setLines,
    updateLine,
    submitButtonProps: {
      label: t(confirmMethod === 'onsite' ? 'continueToSignature' : 'saveRequest'),
      onPress: () => submitDelivery(),
    },
  };
}
