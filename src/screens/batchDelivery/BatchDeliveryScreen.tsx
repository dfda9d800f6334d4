import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeliveryLocation } from '../../components/deliveries/useDeliveryLocation';
import { ConfirmationSheet } from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StaffScreenProps } from '../../navigation/types';
import { selectAcknowledgement, useAppSelector } from '../../store';
import { BatchReview } from './BatchReview';
import { BatchSummary } from './BatchSummary';
import { SigningRound } from './SigningRound';
import { useBatchEntries } from './useBatchEntries';

/** The stages share one route, so that no other employee's data is mounted while one signs. */
export function BatchDeliveryScreen({ navigation, route }: StaffScreenProps<'BatchDelivery'>) {
  const { t } = useTranslation('batchDelivery');
  const batch = useBatchEntries(route.params.targets);
  const acknowledgement = useAppSelector(selectAcknowledgement);
  const { location } = useDeliveryLocation();
  const [stage, setStage] = useState<'review' | 'signing' | 'summary'>('review');
  // SigningRound blocks the removal of the route itself.
  const { discardSheetProps } = useDiscardConfirmation(
    stage !== 'signing' && batch.signableEntries.length > 0,
  );
  const startSigning = () => setStage('signing');

  if (stage === 'signing' && acknowledgement !== null) {
    return (
      <SigningRound
        batch={batch}
        acknowledgement={acknowledgement}
        location={location}
        onFinished={() => setStage('summary')}
      />
    );
  }
  return (
    <>
      {stage === 'summary' ? (
        <BatchSummary
          batch={batch}
          onResume={startSigning}
          onEdit={() => setStage('review')}
          onClose={navigation.goBack}
        />
      ) : (
        <BatchReview
          batch={batch}
          location={location}
          onStart={startSigning}
          onClose={navigation.goBack}
        />
      )}
      <ConfirmationSheet
        {...discardSheetProps}
        {...(batch.signedEntries.length > 0 && t('finishEarly', { returnObjects: true }))}
      />
    </>
  );
}
