import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '../../components/form';
import { Button, ConfirmationSheet, IconTile, ListRow, showToast } from '../../components/ui';
import type { Company, Invitation } from '../../domain/types';
import { useClock } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useResendInvitationMutation, useRevokeInvitationMutation } from '../../store/api';
import { spacing } from '../../styles';

/** An unaccepted invitation with its Resend and Revoke actions. */
export function InvitationRow({
  company,
  invitation,
}: {
  company: Company;
  invitation: Invitation;
}) {
  const { t } = useTranslation('confirmation');
  const { formatTimestampDate } = useFormatters();
  const clock = useClock();
  const [resendInvitation] = useResendInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [isRevokeSheetOpen, setIsRevokeSheetOpen] = useState(false);
  const { email, expiresAt } = invitation;
  const invitationKey = { companyId: company.id, invitationId: invitation.id };
  const isExpired = Date.parse(expiresAt) <= Date.parse(clock.getCurrentTimestamp());
  const validity = t('access.validUntil', {
    date: formatTimestampDate(expiresAt, company.timeZone),
  });

  async function reportResult(request: Promise<unknown>, successMessage: string) {
    await request.then(
      () => showToast({ tone: 'success', message: successMessage }),
      showErrorToast,
    );
    setIsRevokeSheetOpen(false);
  }

  const actions = (
    <View style={styles.actions}>
      <Button
        variant="text"
        size="small"
        label={t('access.resend')}
        onPress={() =>
          reportResult(resendInvitation(invitationKey).unwrap(), t('access.sent', { email }))
        }
      />
      <Button
        variant="dangerText"
        size="small"
        label={t('access.revoke')}
        onPress={() => setIsRevokeSheetOpen(true)}
      />
    </View>
  );

  return (
    <>
      <ListRow
        leading={<IconTile icon="email-fast-outline" tone={isExpired ? 'warning' : 'primary'} />}
        title={t(isExpired ? 'access.expired' : 'access.invited')}
        subtitle={isExpired ? email : `${email}\n${validity}`}
        footer={!company.archived && actions}
      />
      <ConfirmationSheet
        visible={isRevokeSheetOpen}
        tone="danger"
        title={t('access.revokeTitle')}
        message={t('access.revokeEffect', { email })}
        confirmLabel={t('access.revokeConfirm')}
        onConfirm={() =>
          reportResult(revokeInvitation(invitationKey).unwrap(), t('access.revoked'))
        }
        onClose={() => setIsRevokeSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
