import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '../../../components/ppe/CategoryTile';
import { useLineDescription } from '../../../components/returns/useLineDescription';
import { Checkbox, SegmentedControl, Text } from '../../../components/ui';
import type { LineClosing } from '../../../domain/lineClosing';
import { spacing } from '../../../styles';

const OUTCOMES = ['good', 'worn', 'unusable', 'lost'] as const;

export interface TerminationReturn extends LineClosing {
  /** False leaves the line as "Not returned". */
  isIncluded: boolean;
}

interface TerminationReturnRowProps {
  draft: TerminationReturn;
  onChange: (draft: TerminationReturn) => void;
}

export function TerminationReturnRow({ draft, onChange }: TerminationReturnRowProps) {
  const { t } = useTranslation(['status', 'domain', 'ppeFile']);
  const describeLine = useLineDescription();
  const { line, isIncluded } = draft;

  function selectOutcome(outcome: (typeof OUTCOMES)[number]) {
    onChange(
      outcome === 'lost'
        ? { ...draft, reason: 'lost' }
        : { ...draft, reason: 'termination', condition: outcome },
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <CategoryTile category={line.category} dueStatus={isIncluded ? 'none' : 'overdue'} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{line.itemName}</Text>
          <Text variant="secondary" color={isIncluded ? 'textSecondary' : 'danger'}>
            {isIncluded ? describeLine(line) : t('ppeFile:inUse.notReturned')}
          </Text>
        </View>
        <Checkbox
          hideLabel
          label={t('returns.include', { item: line.itemName })}
          checked={isIncluded}
          onChange={checked => onChange({ ...draft, isIncluded: checked })}
        />
      </View>
      {isIncluded && (
        <SegmentedControl
          sizing="content"
          accessibilityLabel={t('returns.conditionOf', { item: line.itemName })}
          options={OUTCOMES.map(value => ({
            value,
            label: value === 'lost' ? t('returns.lost') : t(`domain:condition.${value}`),
          }))}
          value={draft.reason === 'lost' ? 'lost' : draft.condition}
          onChange={selectOutcome}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
