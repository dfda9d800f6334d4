import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import { IconTile, SwitchRow } from '../../components/ui';
import { selectCurrentUser, updateUser, useAppDispatch, useAppSelector } from '../../store';

/** Shows the new value while it is saved, and the stored one again after a failure. */
export function DigestSwitch() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveValue(isDigestEnabled: boolean) {
    setPendingValue(isDigestEnabled);
    await dispatch(updateUser({ isDigestEnabled })).catch(showErrorToast);
    setPendingValue(null);
  }

  return (
    <SwitchRow
      leading={<IconTile icon="email-outline" />}
      label={t('digest.title')}
      description={t('digest.description')}
      value={pendingValue ?? user?.isDigestEnabled ?? true}
      disabled={pendingValue !== null}
      onChange={saveValue}
    />
  );
}
