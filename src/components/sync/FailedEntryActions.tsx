import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canRecordBeforeTermination, type QueueEntry } from '../../domain/queueEntry';
import { selectExistingEmployee, useAppSelector } from '../../store';
import { spacing, useIsCompactLayout } from '../../styles';
import { Button } from '../ui';
import type { FailedEntryHandlers } from './useFailedEntryActions';

const COMMON_ACTIONS = ['discard', 'edit', 'retry'] as const;

interface FailedEntryActionsProps {
  entry: QueueEntry;
  handlers: FailedEntryHandlers;
}

export function FailedEntryActions({ entry, handlers }: FailedEntryActionsProps) {
  const { t } = useTranslation('sync');
  const isCompact = useIsCompactLayout();
  const existingEmployee = useAppSelector(state => selectExistingEmployee(state, entry.id));
  return (
    <View style={styles.actions}>
      {existingEmployee && (
        <Button
          size="medium"
          label={t('reassign.action', { name: existingEmployee.name })}
          onPress={() => handlers.reassign(entry)}
        />
      )}
      {canRecordBeforeTermination(entry) && (
        <Button
          size="medium"
          label={t('actions.recordBeforeTermination')}
          onPress={() => handlers.recordBeforeTermination(entry)}
        />
      )}
      <View style={[styles.actions, styles.row]}>
        {COMMON_ACTIONS.map(action => (
          <Button
            key={action}
            variant="secondary"
            size="medium"
            label={t(`actions.${action}`)}
            onPress={() => handlers[action](entry)}
            style={isCompact ? styles.wrappingButton : styles.equalButton}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  equalButton: { flex: 1 },
  wrappingButton: { flexGrow: 1 },
});
