import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing, type Tone } from '../../styles';
import { useCardStyles } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CountCardProps {
  label: string;
  count: number;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
  testID?: string;
}

/** A cell of CountCardGrid. Its accessible name is "<label>: <count>". */
export function CountCard({ label, count, icon, tone, onPress, testID }: CountCardProps) {
  const cardStyles = useCardStyles();
  const { fontScale } = useWindowDimensions();
  const formattedCount = useFormatters().formatNumber(count);
  return (
    <Touchable
      aria-label={`${label}: ${formattedCount}`}
      onPress={onPress}
      testID={testID}
      style={[cardStyles.card, styles.card, { minWidth: sizes.countCardMinWidth * fontScale }]}
    >
      <View style={styles.countRow}>
        <IconTile icon={icon} tone={tone} />
        <Text
          variant="title"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
        >
          {formattedCount}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays out CountCards in two columns, or in one at a large font scale. */
export function CountCardGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, padding: spacing.md },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flex: 1 },
});
