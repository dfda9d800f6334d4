import type { ComponentType } from 'react';

/** Every date is a calendar date in the format YYYY-MM-DD, independent of the time zone. */
export interface DatePickerProps {
  visible: boolean;
  /** The date that is selected when the picker opens. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** BCP 47 tag, such as "pt-BR". */
  locale: string;
  colorScheme: 'light' | 'dark';
  onConfirm(date: string): void;
  onCancel(): void;
}

export type DatePicker = ComponentType<DatePickerProps>;
