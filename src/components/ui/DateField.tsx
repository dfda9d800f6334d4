import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { DatePickerDialog, type DatePickerDialogProps } from './DatePickerDialog';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { PickerField } from './PickerField';

export interface DateFieldProps
  extends FieldProps, Pick<DatePickerDialogProps, 'value' | 'minimumDate' | 'maximumDate'> {
  label: string;
  /** Receives YYYY-MM-DD, or null when the user clears the field. */
  onChange: (date: string | null) => void;
  clearable?: boolean;
  /** Leaves room for the date in a field of half the screen's width. */
  hideIcon?: boolean;
  placeholder?: string;
  disabled?: boolean;
  testID?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  clearable = false,
  hideIcon = false,
  placeholder,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={t('field.clearValue', { label: fieldProps.label })}
      disabled={fieldProps.disabled}
      onPress={() => onChange(null)}
    />
  );
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={hideIcon ? undefined : 'calendar-outline'}
        valueText={value ? formatDate(value) : undefined}
        placeholder={placeholder ?? t('field.datePlaceholder')}
        trailingAction={clearable && value ? clearButton : null}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerDialog
        visible={isOpen}
        title={fieldProps.label}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
