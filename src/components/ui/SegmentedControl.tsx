import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing, useIsCompactLayout } from '../../styles';
import { Field, type FieldProps, type Option } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Names the group when it has no visible `label`. */
  accessibilityLabel?: string;
  /** `content` gives longer labels wider segments, for labels that do not fit equal ones. */
  sizing?: 'equal' | 'content';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  sizing = 'equal',
  ...fieldProps
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={accessibilityLabel ?? fieldProps.label}
        style={styles.track}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.touchTarget, sizing === 'equal' && !isCompact && styles.equalWidth]}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  align="center"
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // In a compact layout, segments keep the width of their text and wrap, so that no word is split.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.neutralTint,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.segment, padding: spacing.xs },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.card - spacing.xs,
  },
  selected: { backgroundColor: colors.primary },
}));
