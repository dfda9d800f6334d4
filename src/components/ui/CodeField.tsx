import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacities, spacing } from '../../styles';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const CODE_LENGTH = 6;

export interface CodeFieldProps
  extends FieldProps, Pick<TextInputProps, 'ref' | 'autoFocus' | 'onSubmitEditing' | 'testID'> {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
}

/** A 6-digit code. One transparent input covers the cells, so that paste and autofill work. */
export function CodeField({
  label,
  hint,
  error,
  value,
  onChangeText,
  ...inputProps
}: CodeFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                !!error && fieldStyles.invalid,
                index === activeIndex && fieldStyles.focused,
              ]}
            >
              <Text variant="subtitle">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={text => onChangeText(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, justifyContent: 'center', paddingLeft: 0, paddingRight: 0 },
  input: { opacity: opacities.invisibleInput, color: 'transparent' },
});
