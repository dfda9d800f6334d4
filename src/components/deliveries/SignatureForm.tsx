import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { showErrorToast } from '../form';
import { DeliveredItemList, type DeliveredItemListProps } from '../ppeFile/DeliveredItemList';
import { Button, Card, Screen, SignaturePad, Text } from '../ui';
import { useClock } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { selectTimeZone, useAppSelector } from '../../store';
import { getFirstName } from '../../utils/getFirstName';
import { joinDetails } from '../../utils/joinDetails';
import { usePrivacyMode } from './usePrivacyMode';

export interface CapturedSignature {
  fileName: string;
  /** The time that the pad displayed. */
  signedAt: string;
}

export interface SignatureFormProps extends DeliveredItemListProps {
  header: ReactNode;
  employeeName: string;
  acknowledgementText: string;
  /** Takes ownership of the file. On rejection the file is deleted and the drawing stays. */
  onConfirm: (signature: CapturedSignature) => Promise<void>;
}

/** Shows the employee what they receive and captures their signature. */
export function SignatureForm(props: SignatureFormProps) {
  const { header, employeeName, lines, acknowledgementText, onConfirm } = props;
  const { t } = useTranslation('deliveries');
  const { signatureStore } = useServices();
  const { formatTimestamp } = useFormatters();
  const clock = useClock();
  const timeZone = useAppSelector(selectTimeZone);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const canvas = useRef<View>(null);
  const [hasSignature, setHasSignature] = useState(false);
  const [signedAt, setSignedAt] = useState(clock.getCurrentTimestamp);
  const [error, setError] = useState<string>();
  usePrivacyMode();

  function handleSignatureChange(isSigned: boolean) {
    setHasSignature(isSigned);
    setSignedAt(clock.getCurrentTimestamp());
    setError(undefined);
  }

  async function confirmSignature() {
    if (!hasSignature || canvas.current === null) {
      setError(t('errors.blankSignature'));
      // A long list pushes the pad out of view. The message is laid out by the next frame.
      requestAnimationFrame(() => scrollView.current?.scrollToEnd());
      return;
    }
    let fileName: string | undefined;
    try {
      fileName = await signatureStore.captureSignature(canvas.current);
      await onConfirm({ fileName, signedAt });
    } catch (saveError) {
      showErrorToast(saveError);
      if (fileName !== undefined) {
        // The save error is already shown, and an orphaned file loses no data.
        await signatureStore.deleteSignature(fileName).catch(() => undefined);
      }
    }
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollView}
      footer={<Button icon="check" label={t('signature.confirm')} onPress={confirmSignature} />}
    >
      <Text role="heading" variant="subtitle">
        {t('signature.prompt', { name: getFirstName(employeeName) })}
      </Text>
      <Card>
        <DeliveredItemList lines={lines} />
      </Card>
      <Text variant="secondary" color="textSecondary">
        {acknowledgementText}
      </Text>
      <SignaturePad
        captureRef={canvas}
        caption={joinDetails(employeeName, formatTimestamp(signedAt, timeZone))}
        error={error}
        onChange={handleSignatureChange}
      />
    </Screen>
  );
}
