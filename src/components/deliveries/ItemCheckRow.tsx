import { StyleSheet, View } from 'react-native';

import type { DueStatus } from '../../domain/dueState';
import type { PpeCategory } from '../../domain/types';
import { opacities, radius, spacing } from '../../styles';
import { CategoryTile } from '../ppe/CategoryTile';
import { Icon, Text, Touchable } from '../ui';

interface ItemCheckRowProps {
  title: string;
  subtitle: string;
  category: PpeCategory;
  dueStatus?: DueStatus;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a multiple choice inside a Sheet. The whole row is the checkbox. */
export function ItemCheckRow(props: ItemCheckRowProps) {
  const { title, subtitle, category, dueStatus, checked, disabled, onPress } = props;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      feedback="highlight"
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      <CategoryTile category={category} dueStatus={dueStatus} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size="lg"
        color={checked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  disabled: { opacity: opacities.disabled },
});
