import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { getFirstName } from '../../utils/getFirstName';
import { SignatureForm, type CapturedSignature, type SignatureFormProps } from './SignatureForm';

const SUCCESS_DURATION_MS = 1000;

interface SignatureFlowProps extends Omit<SignatureFormProps, 'header'> {
  /** Called after the success message. It must close the screen. */
  onFinished: () => void;
}

/** The signature form, followed by a success message once `onConfirm` resolves. */
export function SignatureFlow({ onConfirm, onFinished, ...formProps }: SignatureFlowProps) {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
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
    onFinished();
  });

  useEffect(() => {
    if (isSaved) {
      const timer = setTimeout(() => leaveScreen(), SUCCESS_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isSaved]);

  async function saveSignature(signature: CapturedSignature) {
    isRemovalBlocked.current = true;
    try {
      await onConfirm(signature);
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
          message={t('signature.thanks', { name: getFirstName(formProps.employeeName) })}
        />
      </Screen>
    );
  }
  return (
    <SignatureForm
      {...formProps}
      header={<ScreenHeader title={t('signature.title')} onBack={navigation.goBack} />}
      onConfirm={saveSignature}
    />
  );
}
