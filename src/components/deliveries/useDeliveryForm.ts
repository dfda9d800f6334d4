import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { getCalendarDate } from '../../domain/dates';
import { createLineInput, type DraftLine } from '../../domain/deliveryDraft';
import { findLatestDeliveredAt } from '../../domain/lineClosing';
import type { Acknowledgement, DeliveryInput } from '../../domain/types';
import { useClock } from '../../hooks/useClock';
import {
  enqueueDelivery,
  selectAcknowledgement,
  selectPpeItemsById,
  selectTimeZone,
  selectToday,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { showErrorToast } from '../form';
import { showToast } from '../ui';
import { createDeliverySchema, type DeliveryValues } from './deliverySchema';
import type { DeliveryDraft } from './draftSource';
import { useDeliveryLocation, type DeliveryLocation } from './useDeliveryLocation';

/** A delivery that awaits its signature. A later change of the snapshot does not affect it. */
export interface SignatureRequest {
  input: DeliveryInput;
  acknowledgement: Acknowledgement;
  location: DeliveryLocation;
  /** Where to go once it is saved. */
  destination: 'ppeFile' | 'previousScreen';
}

const SUBMIT_LABEL_KEYS = {
  onsite: 'continueToSignature',
  online: 'saveRequest',
  prior_record: 'priorRecord.save',
} as const;

interface DeliveryFormOptions {
  employeeId: string;
  initialLines: DraftLine[];
  /** Set when the form edits an existing record. */
  draft?: DeliveryDraft;
  destination: SignatureRequest['destination'];
  /** Called after an unsigned record is saved. A signed delivery is saved by the Signature screen. */
  onRequestSaved: (deliveryId: string) => void;
}

/** The values, validation and submission shared by the delivery form and the Replace sheet. */
export function useDeliveryForm(options: DeliveryFormOptions) {
  const { employeeId, initialLines, draft, destination, onRequestSaved } = options;
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const clock = useClock();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const itemsById = useAppSelector(selectPpeItemsById);
  const acknowledgement = useAppSelector(selectAcknowledgement);
  const isPriorRecord = draft?.confirmMethod === 'prior_record';
  const { location, waitForCoordinates } = useDeliveryLocation(isPriorRecord ? null : 'pending');
  // A delivery that is queued under the id of a failed entry replaces that entry.
  const [deliveryId] = useState(() =>
    draft?.source.kind === 'queueEntry' ? draft.source.entryId : createUuid(),
  );
  // The button stays pressable while its screen or sheet animates out.
  const isSaved = useRef(false);

  const form = useForm<DeliveryValues>({
    resolver: zodResolver(createDeliverySchema(t, itemsById)),
    defaultValues: {
      lines: initialLines,
      date: draft ? getCalendarDate(draft.deliveredAt, timeZone) : today,
      confirmMethod: draft?.confirmMethod ?? 'onsite',
    },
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

  async function saveUnsignedRecord(input: DeliveryInput) {
    let savedId = input.id;
    try {
      if (draft?.serverAction) {
        savedId = await draft.serverAction.save(input);
      } else {
        await dispatch(enqueueDelivery({ input: { ...input, ...(await waitForCoordinates()) } }));
      }
    } catch (error) {
      showErrorToast(error);
      return;
    }
    isSaved.current = true;
    const queuedMessage = t(isPriorRecord ? 'priorRecord.saved' : 'requestSaved');
    showToast({ tone: 'success', message: draft?.serverAction?.savedMessage ?? queuedMessage });
    onRequestSaved(savedId);
  }

  function getDeliveredAt(values: DeliveryValues): string {
    const minimumTimestamp = findLatestDeliveredAt(
      values.lines.flatMap(line => line.closing ?? []),
    );
    if (values.date !== form.formState.defaultValues?.date) {
      return clock.getTimestampForDate(values.date, minimumTimestamp);
    }
    if (draft === undefined) {
      return clock.getTimestampForDate(null, minimumTimestamp);
    }
    return minimumTimestamp && Date.parse(minimumTimestamp) > Date.parse(draft.deliveredAt)
      ? minimumTimestamp
      : draft.deliveredAt;
  }

  const submitDelivery = form.handleSubmit(async values => {
    if (isSaved.current || acknowledgement === null) {
      return;
    }
    Keyboard.dismiss();
    const input: DeliveryInput = {
      id: deliveryId,
      employeeId,
      deliveredAt: getDeliveredAt(values),
      confirmMethod: values.confirmMethod,
      acknowledgementVersion: acknowledgement.version,
      lines: values.lines.map(createLineInput),
    };
    if (values.confirmMethod !== 'onsite') {
      await saveUnsignedRecord(input);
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
      label: draft?.serverAction?.label ?? t(SUBMIT_LABEL_KEYS[confirmMethod]),
      onPress: () => submitDelivery(),
    },
  };
}
