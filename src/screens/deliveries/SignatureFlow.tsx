import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { HandBackStep } from '../../components/deliveries/HandBackStep';
import {
  SignatureForm,
  type CapturedSignature,
  type SignatureFormProps,
} from '../../components/deliveries/SignatureForm';
import { usePrivacyMode } from '../../components/deliveries/usePrivacyMode';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import type { StaffStackParams } from '../../navigation/types';
import { getFirstName } from '../../utils/getFirstName';

const SUCCESS_DURATION_MS = 1000;

/** The routes that show one employee only. Any other route is protected by HandBackStep. */
const SINGLE_EMPLOYEE_ROUTE_NAMES: (keyof StaffStackParams)[] = [
  'PpeFile',
  'DeliveryForm',
  'DeliveryDetail',
];

interface SignatureFlowProps extends Omit<SignatureFormProps, 'header'> {
  /** Called after the success message. It must close the screen. */
  onFinished: () => void;
}

/** The signature form, followed by a success message once `onConfirm` resolves. */
export function SignatureFlow({ onConfirm, onFinished, ...formProps }: SignatureFlowProps) {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const [step, setStep] = useState<'signing' | 'cancelled' | 'saved'>('signing');
  const [needsHandBack] = useState(() => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    return !SINGLE_EMPLOYEE_ROUTE_NAMES.some(name => name === previousRoute?.name);
  });
  // Going back during or after the save would reopen the form of a delivery that is queued.
  const isSaveStarted = useRef(false);
  const isRemovalAllowed = useRef(false);
  usePrivacyMode();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isRemovalAllowed.current && (isSaveStarted.current || needsHandBack)) {
          event.preventDefault();
          if (!isSaveStarted.current) {
            setStep('cancelled');
          }
        }
      }),
    [navigation, needsHandBack],
  );

  function leaveScreen() {
    if (!isRemovalAllowed.current) {
      isRemovalAllowed.current = true;
      (step === 'saved' ? onFinished : navigation.goBack)();
    }
  }

  const handleSuccessTimeout = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (step === 'saved' && !needsHandBack) {
      const timer = setTimeout(() => handleSuccessTimeout(), SUCCESS_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [step, needsHandBack]);

  async function saveSignature(signature: CapturedSignature) {
    isSaveStarted.current = true;
    try {
      await onConfirm(signature);
    } catch (error) {
      isSaveStarted.current = false;
      throw error;
    }
    setStep('saved');
    AccessibilityInfo.announceForAccessibility(t('signature.saved'));
  }

  const thanks = t('signature.thanks', { name: getFirstName(formProps.employeeName) });
  switch (step) {
    case 'signing':
      return (
        <SignatureForm
          {...formProps}
          header={<ScreenHeader title={t('signature.title')} onBack={navigation.goBack} />}
          onConfirm={saveSignature}
        />
      );
    case 'cancelled':
      return (
        <HandBackStep
          secondaryAction={{ label: t('handBack.resume'), onPress: () => setStep('signing') }}
          onUnlock={leaveScreen}
        />
      );
    case 'saved':
      return needsHandBack ? (
        <HandBackStep
          successMessage={`${t('signature.saved')}. ${thanks}`}
          onUnlock={leaveScreen}
        />
      ) : (
        <Screen>
          <EmptyState
            icon="check-bold"
            tone="success"
            title={t('signature.saved')}
            message={thanks}
          />
        </Screen>
      );
  }
}
