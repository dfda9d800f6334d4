import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '../../components/ui';
import { selectUnsentQueueEntries, signOut, useAppDispatch, useAppSelector } from '../../store';

/** Signs out at once, or after a confirmation when queue entries are unsent. */
export function SignOutButton() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentQueueEntries).length;
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => (unsentCount > 0 ? setIsWarningVisible(true) : dispatch(signOut()))}
      />
      <ConfirmationSheet
        visible={isWarningVisible && unsentCount > 0}
        tone="danger"
        title={t('signOut.unsentTitle', { count: unsentCount })}
        message={t('signOut.unsentMessage')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsWarningVisible(false)}
      />
    </>
  );
}
