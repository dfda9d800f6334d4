import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'primary' | 'danger';
  /** Does not close the sheet. While a returned promise is pending, the button shows a spinner. */
  onConfirm: () => unknown;
  onClose: () => void;
  /** Content under `message`, such as a field or an error Banner. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  tone = 'primary',
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant={tone} label={confirmLabel} onPress={onConfirm} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
