import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardGroup, DetailRow, Icon, Text } from '../../components/ui';
import type { AuditVerification } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTimeZone, useAppSelector } from '../../store';
import { radius, spacing, useTheme } from '../../styles';

export function VerificationResult({ verification }: { verification: AuditVerification }) {
  const { state, problem, head } = verification;
  const { t } = useTranslation('audit');
  const { colors } = useTheme();
  const { formatNumber, formatTimestamp } = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  const hasPassed = state === 'passed';
  const tone = hasPassed ? 'success' : 'danger';

  return (
    <>
      <View
        accessible
        role={hasPassed ? 'status' : 'alert'}
        aria-live="polite"
        style={[styles.verdict, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <Icon name={hasPassed ? 'shield-check' : 'shield-alert'} size="illustration" color={tone} />
        <Text variant="subtitle" color={tone} align="center">
          {t(hasPassed ? 'verification.passed.title' : 'verification.failed.title')}
        </Text>
        <Text align="center">{problem?.description ?? t('verification.passed.message')}</Text>
      </View>
      {problem ? (
        <>
          <CardGroup>
            <DetailRow
              label={t('verification.failed.record')}
              value={t(`verification.recordType.${problem.recordType}`)}
            />
            {problem.sequence !== null && (
              <DetailRow label={t('verification.failed.entry')} value={`#${problem.sequence}`} />
            )}
            <DetailRow
              label={t('verification.checkedAt')}
              value={formatTimestamp(verification.checkedAt, timeZone)}
            />
            <Identifier label={t('verification.failed.reference')} value={problem.recordId} />
          </CardGroup>
          <Text variant="label">{t('verification.failed.advice')}</Text>
        </>
      ) : (
        <CardGroup>
          <DetailRow
            label={t('verification.entryCount')}
            value={formatNumber(verification.entryCount)}
          />
          <DetailRow
            label={t('verification.recordCount')}
            value={formatNumber(verification.recordCount)}
          />
          <DetailRow
            label={t('verification.fileCount')}
            value={formatNumber(verification.fileCount)}
          />
          <DetailRow
            label={t('verification.checkedAt')}
            value={formatTimestamp(verification.checkedAt, timeZone)}
          />
          <Identifier
            label={t('verification.head', { sequence: head.sequence })}
            value={head.hash.replace(/.{8}(?!$)/g, '$& ')}
          />
        </CardGroup>
      )}
    </>
  );
}

/** A value that the user may need to copy. */
function Identifier({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.identifier}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text selectable variant="label" style={styles.digits}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
  },
  identifier: { gap: spacing.xs, padding: spacing.md },
  digits: { fontVariant: ['tabular-nums'] },
});
