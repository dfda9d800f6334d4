import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { showErrorToast } from '../../components/form';
import { Button, Card, Screen, SignaturePad, Text } from '../../components/ui';
import type { DeliveryLineInput } from '../../domain/types';
import { useClock } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { selectTimeZone, useAppSelector } from '../../store';
import { spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';

export interface CapturedSignature {
  fileName: string;
  /** The time that the pad displayed. */
  signedAt: string;
}

interface SignatureFormProps {
  header: ReactNode;
  employeeName: string;
  lines: Pick<DeliveryLineInput, 'id' | 'itemName' | 'quantity' | 'size' | 'certificateNo'>[];
  acknowledgementText: string;
  /** Takes ownership of the file. On rejection the file is deleted and the drawing stays. */
  onConfirm: (signature: CapturedSignature) => Promise<void>;
}

export function getFirstName(fullName: string): string {
  return fullName.replace(/\s.*/, '');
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
        {lines.map(({ id, quantity, itemName, size, certificateNo }) => (
          <View key={id} accessible style={styles.line}>
            <Text variant="bodyStrong" style={styles.quantity}>
              {quantity} ×
            </Text>
            <Text style={styles.itemName}>
              {size ? t('signature.itemWithSize', { item: itemName, size }) : itemName}
            </Text>
            {certificateNo ? (
              <Text variant="secondary" color="textSecondary" style={styles.certificate}>
                {t('line.certificate', { certificateNo })}
              </Text>
            ) : null}
          </View>
        ))}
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  quantity: { fontVariant: ['tabular-nums'] },
  itemName: { flex: 1 },
  certificate: { maxWidth: '40%' },
});
