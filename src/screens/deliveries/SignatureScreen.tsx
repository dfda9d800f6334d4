import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useDeliveryLocation } from '../../components/deliveries/useDeliveryLocation';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { usePpeFile } from '../../hooks/usePpeFile';
import type { StaffScreenProps } from '../../navigation/types';
import { enqueueDelivery, useAppDispatch } from '../../store';
import { finishDeliveryFlow } from './finishDeliveryFlow';
import { getFirstName, SignatureForm, type CapturedSignature } from './SignatureForm';

const SUCCESS_DURATION_MS = 1000;

export function SignatureScreen({ navigation, route }: StaffScreenProps<'Signature'>) {
  const { t } = useTranslation('deliveries');
  const { input, acknowledgement, location, destination } = route.params;
  const dispatch = useAppDispatch();
  const employeeName = usePpeFile(input.employeeId)?.employee.name ?? '';
  const { waitForCoordinates } = useDeliveryLocation(location);
  const [isSaved, setIsSaved] = useState(false);
  // Going back during or after the save would reopen the form of a delivery that is queued.
  const isRemovalBlocked = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (isRemovalBlocked.current) {
          event.preventDefault();
        }
      }),
    [navigation],
  );

  const leaveScreen = useEffectEvent(() => {
    isRemovalBlocked.current = false;
    if (destination === 'ppeFile') {
      finishDeliveryFlow(navigation, input.employeeId);
    } else {
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (isSaved) {
      const timer = setTimeout(() => leaveScreen(), SUCCESS_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isSaved]);

  async function saveDelivery({ fileName, signedAt }: CapturedSignature) {
    isRemovalBlocked.current = true;
    try {
      const signedInput = { ...input, ...(await waitForCoordinates()), signedAt };
      await dispatch(enqueueDelivery({ input: signedInput, signatureFileName: fileName }));
    } catch (error) {
      isRemovalBlocked.current = false;
      throw error;
    }
    setIsSaved(true);
    AccessibilityInfo.announceForAccessibility(t('signature.saved'));
  }

  if (isSaved) {
    return (
      <Screen>
        <EmptyState
          icon="check-bold"
          tone="success"
          title={t('signature.saved')}
          message={t('signature.thanks', { name: getFirstName(employeeName) })}
        />
      </Screen>
    );
  }
  return (
    <SignatureForm
      header={<ScreenHeader title={t('signature.title')} onBack={navigation.goBack} />}
      employeeName={employeeName}
      lines={input.lines}
      acknowledgementText={acknowledgement.text}
      onConfirm={saveDelivery}
    />
  );
}
