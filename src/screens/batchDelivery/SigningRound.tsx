import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HandBackStep } from '../../components/deliveries/HandBackStep';
import { SignatureForm, type CapturedSignature } from '../../components/deliveries/SignatureForm';
import type { DeliveryLocation } from '../../components/deliveries/useDeliveryLocation';
import { usePrivacyMode } from '../../components/deliveries/usePrivacyMode';
import { useSaveSignedDelivery } from '../../components/deliveries/useSaveSignedDelivery';
import { ProgressBar, ScreenHeader } from '../../components/ui';
import type { BatchEntry } from '../../domain/batchDelivery';
import { createLineInput } from '../../domain/deliveryDraft';
import { findLatestDeliveredAt } from '../../domain/lineClosing';
import type { Acknowledgement } from '../../domain/types';
import { useClock } from '../../hooks/useClock';
import { spacing } from '../../styles';
import { NextSignerPrompt } from './NextSignerPrompt';
import type { BatchEntries } from './useBatchEntries';

interface SigningRoundProps {
  batch: BatchEntries;
  acknowledgement: Acknowledgement;
  location: DeliveryLocation;
  /** Called once the technician has the phone again. */
  onFinished: () => void;
}

/** One pass through the signable entries, during which the employees hold the phone. */
export function SigningRound({ batch, location, onFinished, ...props }: SigningRoundProps) {
  const { t } = useTranslation(['batchDelivery', 'deliveries']);
  const clock = useClock();
  const saveSignedDelivery = useSaveSignedDelivery(location);
  // A sync must not change the text between its display and its signature.
  const [acknowledgement] = useState(props.acknowledgement);
  const [results, setResults] = useState<{ deliveryId: string; isSigned: boolean }[]>([]);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  const isSaving = useRef(false);
  const remainingEntries = batch.signableEntries.filter(
    ({ deliveryId }) => !results.some(result => result.deliveryId === deliveryId),
  );
  const entry =
    remainingEntries.find(({ deliveryId }) => deliveryId === openedId) ?? remainingEntries[0];
  const isOpened = entry?.deliveryId === openedId;
  const isPreviousSaved = results.at(-1)?.isSigned ?? false;

  function goBack() {
    if (!isSaving.current) {
      setIsPaused(!isOpened);
      setOpenedId(null);
    }
  }

  usePrivacyMode();
  usePreventRemove(true, goBack);

  function recordResult({ deliveryId }: BatchEntry, isSigned: boolean) {
    setResults(current => [...current, { deliveryId, isSigned }]);
  }

  async function saveEntry(signedEntry: BatchEntry, signature: CapturedSignature) {
    const { deliveryId, employeeId, lines } = signedEntry;
    const minimumTimestamp = findLatestDeliveredAt(lines.flatMap(line => line.closing ?? []));
    isSaving.current = true;
    try {
      await saveSignedDelivery(
        {
          id: deliveryId,
          employeeId,
          deliveredAt: clock.getTimestampForDate(null, minimumTimestamp),
          confirmMethod: 'onsite',
          acknowledgementVersion: acknowledgement.version,
          lines: lines.map(createLineInput),
        },
        acknowledgement,
        signature,
      );
    } finally {
      isSaving.current = false;
    }
    batch.markSigned(signedEntry);
    recordResult(signedEntry, true);
  }

  if (entry === undefined || isPaused) {
    return (
      <HandBackStep
        successMessage={isPreviousSaved && !isPaused ? t('signing.saved') : undefined}
        secondaryAction={entry && { label: t('signing.resume'), onPress: () => setIsPaused(false) }}
        onUnlock={onFinished}
      />
    );
  }

  const position = results.length + 1;
  const total = results.length + remainingEntries.length;
  const header = (
    <>
      <ScreenHeader
        title={t('signing.progress', { position, total })}
        backVariant={isOpened ? 'back' : 'close'}
        onBack={goBack}
      />
      <View style={styles.progress}>
        <ProgressBar progress={position / total} />
      </View>
    </>
  );

  return isOpened ? (
    <SignatureForm
      key={entry.deliveryId}
      header={header}
      employeeName={entry.employeeName}
      lines={entry.lines.map(createLineInput)}
      acknowledgementText={acknowledgement.text}
      onConfirm={signature => saveEntry(entry, signature)}
    />
  ) : (
    <NextSignerPrompt
      key={entry.deliveryId}
      header={header}
      employeeName={entry.employeeName}
      isPreviousSaved={isPreviousSaved}
      onBegin={() => setOpenedId(entry.deliveryId)}
      onSkip={() => recordResult(entry, false)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
