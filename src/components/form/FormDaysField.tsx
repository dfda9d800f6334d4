import i18next from 'i18next';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { spacing } from '../../styles';
import { ChipGroup, type TextFieldProps } from '../ui';
import { FormTextField } from './formFields';

/** Parses the text of a FormDaysField into an integer from `min` to `max`. */
export function createDaysSchema({ min, max }: { min: number; max: number }) {
  const error = i18next.t('settings:days.outOfRange', { min, max });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));
}

interface FormDaysFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'optional' | 'placeholder'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  presets: readonly number[];
}

/** A day count, typed or chosen among `presets`. The field's value is its text. */
export function FormDaysField<Values extends FieldValues, Output>({
  presets,
  ...props
}: FormDaysFieldProps<Values, Output>) {
  const { t } = useTranslation('settings');
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <View style={styles.container}>
      <FormTextField
        {...props}
        inputMode="numeric"
        returnKeyType="done"
        suffix={t('days.suffix')}
      />
      <ChipGroup
        layout="scroll"
        accessibilityLabel={t('days.presets', { label: props.label })}
        options={presets.map(count => ({
          value: String(count),
          label: t('days.count', { count }),
        }))}
        value={String(field.value)}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
