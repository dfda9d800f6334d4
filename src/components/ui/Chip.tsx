import { ScrollView, View } from 'react-native';
import { borderWidths, createThemedStyles, radius, sizes, spacing } from '../../styles';
import { Field, type FieldProps, type Option } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, selected = false, icon, role = 'button' }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChipGroupProps<Value extends string> extends FieldProps {
  options: readonly (Option<Value> & { icon?: IconName })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `wrap` is for a form's choice; `scroll` is for a list's filter and extends over the gutters. */
  layout?: 'wrap' | 'scroll';
  /** Names the group when it has no visible `label`. */
  accessibilityLabel?: string;
}

/** A single choice among chips. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  layout = 'wrap',
  accessibilityLabel,
  ...fieldProps
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  const chips = options.map(option => (
    <Chip
      key={option.value}
      role="radio"
      label={option.label}
      icon={option.value === value && layout === 'wrap' ? 'check' : option.icon}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={accessibilityLabel ?? fieldProps.label}
        style={styles[layout]}
      >
        {layout === 'wrap' ? (
          chips
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {chips}
          </ScrollView>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { maxWidth: '100%', minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scroll: { marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
