import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../DatePicker';
import { formatPickerDate, parsePickerDates } from './pickerDates';

/**
 * Opens the system dialog, which takes its language and theme from the device. It uses the
 * imperative API, because the library's component resets the selection on every render.
 */
export function AndroidDatePicker(props: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatPickerDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    ...parsePickerDates(props),
    positiveButton: { label: props.confirmLabel },
    negativeButton: { label: props.cancelLabel },
  }));

  useEffect(() => {
    if (!props.visible) {
      return;
    }
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: 'date',
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [props.visible]);

  return null;
}
