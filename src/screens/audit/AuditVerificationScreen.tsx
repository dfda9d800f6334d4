import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader, SummaryCard, Text, ListSkeleton } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { LoadErrorState } from './LoadErrorState';
import { useAuditVerification } from './useAuditVerification';
import { useCompanyId } from './useCompanyId';
import { useRecordOpener } from './useRecordOpener';
import { VerificationResult } from './VerificationResult';

export function AuditVerificationScreen({ navigation }: StaffScreenProps<'AuditVerification'>) {
  const { t } = useTranslation(['audit', 'common']);
  const companyId = useCompanyId();
  const { verification, error, retry } = useAuditVerification(companyId);
  const getOpenHandler = useRecordOpener(companyId);
  const openRecord = verification?.problem
    ? getOpenHandler(verification.problem.target)
    : undefined;

  function renderContent() {
    if (error) {
      return <LoadErrorState error={error} onRetry={retry} />;
    }
    if (verification && verification.state !== 'running') {
      return <VerificationResult verification={verification} />;
    }
    return (
      <>
        <SummaryCard
          progress={(verification?.progressPercent ?? 0) / 100}
          title={t('verification.running.title')}
          subtitle={t('verification.running.message')}
        />
        <ListSkeleton rowCount={3} />
      </>
    );
  }

  return (
    <Screen
      testID="audit-verification"
      header={<ScreenHeader title={t('verification.title')} onBack={navigation.goBack} />}
      footer={openRecord && <Button label={t('verification.openRecord')} onPress={openRecord} />}
    >
      {renderContent()}
      <Text variant="secondary" color="textSecondary">
        {t('verification.proof')}
      </Text>
    </Screen>
  );
}
