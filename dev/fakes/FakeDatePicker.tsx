import { useState } from 'react';
import { Button, TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/services/DatePicker';

/** Renders a text field labelled `title` that takes YYYY-MM-DD, and the two buttons. */
export function FakeDatePicker(props: DatePickerProps) {
  return props.visible ? <DateForm {...props} /> : null;
}

function DateForm(props: DatePickerProps) {
  const [date, setDate] = useState(props.value);
  return (
    <>
      <TextInput accessibilityLabel={props.title} value={date} onChangeText={setDate} />
      <Button title={props.cancelLabel} onPress={() => props.onCancel()} />
      <Button title={props.confirmLabel} onPress={() => props.onConfirm(date)} />
    </>
  );
}
