import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { HandBackStep } from '../../components/deliveries/HandBackStep';
import {
  SignatureForm,
  type CapturedSignature,
  type SignatureFormProps,
} from '../../components/deliveries/SignatureForm';
import { usePrivacyMode } from '../../components/deliveries/usePrivacyMode';
import { ScreenHeader } from '../../components/ui';
import { getFirstName } from '../../utils/getFirstName';

interface SignatureFlowProps extends Omit<SignatureFormProps, 'header'> {
  /** Called when the technician unlocks HandBackStep after the save. It must close the screen. */
  onFinished: () => void;
}

/** The signature form, whose only exit is HandBackStep, with or without a saved signature. */
export function SignatureFlow({ onConfirm, onFinished, ...formProps }: SignatureFlowProps) {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const [step, setStep] = useState<'signing' | 'cancelled' | 'saved'>('signing');
  // Going back during or after the save would reopen the form of a delivery that is queued.
  const isSaveStarted = useRef(false);
  const isRemovalAllowed = useRef(false);
  usePrivacyMode();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isRemovalAllowed.current) {
          event.preventDefault();
          if (!isSaveStarted.current) {
            setStep('cancelled');
          }
        }
      }),
    [navigation],
  );

  function leaveScreen() {
    if (!isRemovalAllowed.current) {
      isRemovalAllowed.current = true;
      (step === 'saved' ? onFinished : navigation.goBack)();
    }
  }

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
      return (
        <HandBackStep
          successMessage={`${t('signature.saved')}. ${thanks}`}
          onUnlock={leaveScreen}
        />
      );
  }
}
