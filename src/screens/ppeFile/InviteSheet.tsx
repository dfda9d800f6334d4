import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createInviteEmailSchema,
  INVITE_EMAIL_INPUT_PROPS,
  isSharedEmailError,
} from '../../components/employees/inviteEmail';
import { FormTextField, showFormError } from '../../components/form';
import { Banner, Button, Sheet, showToast, Text } from '../../components/ui';
import type { Employee } from '../../domain/types';
import { selectIsOffline, useAppSelector } from '../../store';
import { useCreateInvitationMutation } from '../../store/api';
import { getFirstName } from '../../utils/getFirstName';

/** Asks for the address to invite `employee` at. It is open while it is mounted. */
export function InviteSheet({ employee, onClose }: { employee: Employee; onClose: () => void }) {
  const { t } = useTranslation(['confirmation', 'common']);
  const isOffline = useAppSelector(selectIsOffline);
  const [createInvitation, { error }] = useCreateInvitationMutation();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createInviteEmailSchema() })),
    defaultValues: { email: '' },
  });

  const submitInvitation = form.handleSubmit(async ({ email }) => {
    try {
      await createInvitation({
        companyId: employee.companyId,
        invitationInput: { email, role: 'employee', employeeId: employee.id },
      }).unwrap();
    } catch (requestError) {
      showFormError(form, requestError);
      return;
    }
    showToast({ tone: 'success', message: t('access.sent', { email }) });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('access.inviteTitle')}
      onClose={onClose}
      footer={
        <>
          {isOffline && (
            <Banner tone="warning" icon="cloud-off-outline" message={t('access.offline')} />
          )}
          <Button label={t('access.send')} disabled={isOffline} onPress={submitInvitation} />
          <Button
            variant="text"
            size="medium"
            label={t('common:actions.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {t('access.inviteEffect', { name: getFirstName(employee.name) })}
      </Text>
      <FormTextField
        {...INVITE_EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('access.email')}
        enterKeyHint="done"
      />
      {isSharedEmailError(error) && <Banner icon="qrcode" message={t('access.sharedEmail')} />}
    </Sheet>
  );
}
