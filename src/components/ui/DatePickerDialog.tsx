import { formatISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles';

/** Every date is in the format YYYY-MM-DD. */
export interface DatePickerDialogProps {
  visible: boolean;
  title: string;
  /** When empty, the picker opens at the device's date, limited to the allowed range. */
  value: string | null | undefined;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  /** Called after both a confirmation and a cancellation. */
  onClose: () => void;
}

function getInitialDate(minimumDate?: string, maximumDate?: string): string {
  const today = formatISO(new Date(), { representation: 'date' });
  if (minimumDate && today < minimumDate) {
    return minimumDate;
  }
  return maximumDate && today > maximumDate ? maximumDate : today;
}

/** The platform's date picker in the app's language and color scheme. */
export function DatePickerDialog({ value, onChange, onClose, ...props }: DatePickerDialogProps) {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { DatePicker } = useServices();
  return (
    <DatePicker
      {...props}
      value={value || getInitialDate(props.minimumDate, props.maximumDate)}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      locale={i18n.language}
      colorScheme={colorScheme}
      onConfirm={date => {
        onClose();
        onChange(date);
      }}
      onCancel={onClose}
    />
  );
}
