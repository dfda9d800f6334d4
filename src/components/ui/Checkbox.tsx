import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Shows the box alone; `label` remains the accessible name. */
  hideLabel?: boolean;
}

export function Checkbox({ label, checked, onChange, hideLabel = false }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.checkbox, hideLabel && styles.centered]}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={checked ? 'primary' : 'textSecondary'}
      />
      {!hideLabel && (
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
