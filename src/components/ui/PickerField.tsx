import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { opacities, spacing } from '../../styles';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  /** Replaces the chevron, outside the pressable area. */
  trailingAction?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

/** A field that opens a picker. Its accessible name is "<label>: <value or placeholder>". */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  trailingAction,
  disabled,
  testID,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          !!fieldProps.error && fieldStyles.invalid,
          disabled && styles.disabled,
        ]}
      >
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          testID={testID}
          style={styles.button}
        >
          {icon && <Icon name={icon} />}
          <Text color={valueText === undefined ? 'textSecondary' : 'text'} style={styles.value}>
            {text}
          </Text>
          {!trailingAction && <Icon name="chevron-down" />}
        </Touchable>
        {trailingAction}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  value: { flex: 1 },
  disabled: { opacity: opacities.disabled },
});
