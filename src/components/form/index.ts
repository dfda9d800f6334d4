export { FormFieldError } from './FormFieldError';
export {
  FormChipGroup,
  FormCodeField,
  FormDateField,
  FormSegmentedControl,
  FormSelectField,
  FormStepper,
  FormSwitchRow,
  FormTextField,
} from './formFields';
export { getErrorMessage, showErrorToast, showFormError } from './requestErrors';
export { createDaysSchema, FormDaysField } from './FormDaysField';
