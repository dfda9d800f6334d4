import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, getErrorMessage } from '../../components/form';
import { Banner, Button, Sheet, showToast, Text } from '../../components/ui';
import type { VoidInput } from '../../domain/types';
import { selectIsOffline, useAppSelector } from '../../store';
import { isOfflineError } from '../../store/api';

const MAX_REASON_LENGTH = 2000;

interface VoidSheetProps {
  recordKind: 'delivery' | 'return' | 'statusChange' | 'scheduledChange';
  /** Rejects with the request's error. */
  onVoid: (voidInput: VoidInput) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason to void a record. It is open while it is mounted. */
export function VoidSheet({ recordKind, onVoid, onClose }: VoidSheetProps) {
  const { t } = useTranslation('ppeFile');
  const isOffline = useAppSelector(selectIsOffline);
  // A scheduled change is cancelled, not voided, so it has its own wording.
  const keyPrefix = recordKind === 'scheduledChange' ? 'void.scheduledChange' : 'void';
  const schema = z.object({
    reason: z
      .string()
      .trim()
      .min(1, t(`${keyPrefix}.reasonRequired`))
      .max(MAX_REASON_LENGTH, t('void.reasonTooLong', { maxLength: MAX_REASON_LENGTH })),
  });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  });
  const requestErrorMessage = formState.errors.root?.message;

  const submitReason = handleSubmit(async voidInput => {
    try {
      await onVoid(voidInput);
    } catch (error) {
      // A connection failure sets `isOffline`, whose banner also clears on reconnection.
      if (!isOfflineError(error)) {
        setError('root', { message: getErrorMessage(error) });
      }
      return;
    }
    showToast({ tone: 'success', message: t(`void.${recordKind}.done`) });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t(`void.${recordKind}.title`)}
      onClose={onClose}
      footer={
        <>
          {isOffline && (
            <Banner tone="warning" icon="cloud-off-outline" message={t(`${keyPrefix}.offline`)} />
          )}
          {!isOffline && requestErrorMessage ? (
            <Banner tone="danger" icon="alert-circle-outline" message={requestErrorMessage} />
          ) : null}
          <Button
            variant="danger"
            label={t(`void.${recordKind}.action`)}
            disabled={isOffline}
            onPress={submitReason}
          />
          <Button
            variant="text"
            size="medium"
            label={t(`${keyPrefix}.dismiss`)}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="textSecondary">{t(`void.${recordKind}.effect`)}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('void.reason')}
        placeholder={t(`void.${recordKind}.placeholder`)}
        returnKeyType="done"
      />
    </Sheet>
  );
}
