import { useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FieldError } from '../ui';

interface FormFieldErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The error message of the field `name`, for a control that does not render its own. */
export function FormFieldError<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldErrorProps<Values, Output>) {
  const formState = useFormState({ control, name });
  return <FieldError message={control.getFieldState(name, formState).error?.message} />;
}
