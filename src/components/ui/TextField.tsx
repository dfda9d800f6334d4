import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  /** A unit after the value, such as "days". */
  suffix?: string;
  /** A plain IconButton at the end of the input. */
  trailingAction?: ReactNode;
}

/** A labeled input. `secureTextEntry` adds a button that reveals the password. */
export function TextField({
  label,
  optional,
  hint,
  error,
  icon,
  suffix,
  trailingAction,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailingAction}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: sizes.multilineField,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.sm },
});
