import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../styles';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A row of a CardGroup. A value that does not fit beside the label moves under it. */
export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" color={valueColor} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
  },
  value: { flexShrink: 1 },
});
