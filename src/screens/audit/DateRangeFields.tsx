import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateField, Field } from '../../components/ui';
import type { DateRange } from '../../domain/auditPeriods';
import { selectToday, useAppSelector } from '../../store';
import { sizes, spacing } from '../../styles';

interface DateRangeFieldsProps<Range> {
  value: Range;
  onChange: (value: Range) => void;
  error?: string;
}

/** Two dates up to today. Each limits the other's picker. */
export function DateRangeFields<Range extends Partial<DateRange>>({
  value,
  onChange,
  error,
}: DateRangeFieldsProps<Range>) {
  const { t } = useTranslation('audit');
  const today = useAppSelector(selectToday);
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: sizes.dateFieldMinWidth * fontScale }];
  return (
    <Field error={error}>
      <View style={styles.row}>
        <View style={columnStyle}>
          <DateField
            hideIcon
            label={t('period.from')}
            value={value.fromDate ?? null}
            placeholder={t('period.anyDate')}
            maximumDate={value.toDate ?? today}
            onChange={fromDate => fromDate && onChange({ ...value, fromDate })}
          />
        </View>
        <View style={columnStyle}>
          <DateField
            hideIcon
            label={t('period.to')}
            value={value.toDate ?? null}
            placeholder={t('period.anyDate')}
            minimumDate={value.fromDate}
            maximumDate={today}
            onChange={toDate => toDate && onChange({ ...value, toDate })}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1 },
});
