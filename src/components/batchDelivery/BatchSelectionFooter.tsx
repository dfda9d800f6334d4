import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BATCH_EMPLOYEE_COUNT } from '../../domain/batchDelivery';
import { spacing } from '../../styles';
import { Button, Text } from '../ui';
import type { BatchSelection } from './useBatchSelection';

export function BatchSelectionFooter({ selection }: { selection: BatchSelection }) {
  const { t } = useTranslation('batchDelivery');
  const { targetCount, employeeCount, canSelectMore } = selection;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" aria-live="polite">
            {t('selection.count', { count: targetCount })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('selection.limit', { max: MAX_BATCH_EMPLOYEE_COUNT })}
          </Text>
        </View>
        <Button
          size="small"
          variant="text"
          label={t(canSelectMore ? 'selection.selectAll' : 'selection.clear')}
          onPress={canSelectMore ? selection.selectVisibleTargets : selection.resetSelection}
        />
      </View>
      <Button
        label={t('selection.submit', { count: employeeCount })}
        disabled={employeeCount === 0}
        onPress={selection.openReview}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.xs },
  texts: { flex: 1 },
});
