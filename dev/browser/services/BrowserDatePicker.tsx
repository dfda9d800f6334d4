import './BrowserDatePicker.css';

import type { FormEvent } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '../../../src/services/DatePicker';

export function BrowserDatePicker(props: DatePickerProps) {
  function handleSubmit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    props.onConfirm(String(new FormData(event.currentTarget).get('date')));
  }

  return (
    <Modal transparent visible={props.visible} onRequestClose={props.onCancel}>
      <div className={`date-picker ${props.colorScheme}`} lang={props.locale}>
        <form onSubmit={handleSubmit}>
          <label>
            {props.title}
            <input
              type="date"
              name="date"
              required
              defaultValue={props.value}
              min={props.minimumDate}
              max={props.maximumDate}
            />
          </label>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
