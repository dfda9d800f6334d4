import i18next from 'i18next';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { isApiError, isOfflineError } from '../../store/api';
import { showToast } from '../ui';

/** Returns the user's sentence for a failed write: the server's reason, when it gave one. */
export function getErrorMessage(error: unknown): string {
  if (isApiError(error)) {
    return error.message;
  }
  return i18next.t(isOfflineError(error) ? 'error.noConnection' : 'error.notSaved');
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', message: getErrorMessage(error) });
}

/** Shows each message of `error` under its field of `form`, or a toast when it names none. */
export function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const isFormField = (path: string): path is Path<Values> =>
    get(form.getValues(), path) !== undefined;

  let hasFieldError = false;
  for (const [path, message] of Object.entries((isApiError(error) && error.fields) || {})) {
    if (isFormField(path)) {
      form.setError(path, { message }, { shouldFocus: !hasFieldError });
      hasFieldError = true;
    }
  }
  if (!hasFieldError) {
    showErrorToast(error);
  }
}
