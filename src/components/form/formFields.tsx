import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import {
  ChipGroup,
  CodeField,
  DateField,
  SegmentedControl,
  SelectField,
  Stepper,
  SwitchRow,
  TextField,
  type ChipGroupProps,
  type CodeFieldProps,
  type DateFieldProps,
  type SegmentedControlProps,
  type SelectFieldProps,
  type StepperProps,
  type SwitchRowProps,
  type TextFieldProps,
} from '../ui';

/** `control` is a prop, not a context, because the content of a Sheet loses FormProvider. */
type BoundProps<Props, Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
} & Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'invalid' | 'ref'>;

/** Returns the field `name` and its error message, which the schema must already have translated. */
function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const { onChange, onBlur, ref } = field;
  const value: unknown = field.value;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

function toText(value: unknown): string {
  return String(value ?? '');
}

/** Move the focus to it with the form's `setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { value, onChange, ...fieldProps } = useField(control, name);
  return <TextField {...props} {...fieldProps} value={toText(value)} onChangeText={onChange} />;
}

export function FormCodeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<CodeFieldProps, Values, Output>) {
  const { value, onChange, ref, error } = useField(control, name);
  return (
    <CodeField {...props} ref={ref} value={toText(value)} onChangeText={onChange} error={error} />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<string>, Values, Output>) {
  const { value, onChange, error } = useField(control, name);
  return <SelectField {...props} value={toText(value)} onChange={onChange} error={error} />;
}

/** The field's value is YYYY-MM-DD, or null after it is cleared. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  const { value, onChange, error } = useField(control, name);
  return <DateField {...props} value={toText(value)} onChange={onChange} error={error} />;
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<string>, Values, Output>) {
  const { value, onChange, error } = useField(control, name);
  return <ChipGroup {...props} value={toText(value)} onChange={onChange} error={error} />;
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SegmentedControlProps<string>, Values, Output>) {
  const { value, onChange, error } = useField(control, name);
  return <SegmentedControl {...props} value={toText(value)} onChange={onChange} error={error} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>) {
  const { value, onChange } = useField(control, name);
  return <SwitchRow {...props} value={value === true} onChange={onChange} />;
}

/** Too narrow for its message: render FormFieldError with the same `name` under the row. */
export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<StepperProps, Values, Output>) {
  const { value, onChange, ref, error } = useField(control, name);
  return (
    <Stepper {...props} ref={ref} value={Number(value)} onChange={onChange} invalid={!!error} />
  );
}
