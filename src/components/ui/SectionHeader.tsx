import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Trailing text, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="secondaryStrong" color="primary" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  // The negative margin keeps the touch target from increasing the header's height.
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
});
