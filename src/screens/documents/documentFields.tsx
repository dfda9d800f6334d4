import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChipGroup, FormDateField, FormTextField } from '../../components/form';
import { DOCUMENT_TYPES } from '../../domain/documents';
import { MAX_NAME_LENGTH } from '../../domain/limits';

interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function TitleField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
) {
  const { t } = useTranslation('documents');
  return (
    <FormTextField
      {...props}
      label={t('fields.title')}
      placeholder={t('form.titlePlaceholder')}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
    />
  );
}

export function TypeField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
) {
  const { t } = useTranslation('documents');
  const options = DOCUMENT_TYPES.map(value => ({ value, label: t(`types.${value}`) }));
  return <FormChipGroup {...props} label={t('fields.type')} options={options} />;
}

export function ExpiryField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
) {
  const { t } = useTranslation('documents');
  return (
    <FormDateField
      {...props}
      optional
      clearable
      testID="document-expiry"
      label={t('fields.expiryDate')}
      placeholder={t('form.noExpiry')}
      hint={t('form.expiryHint')}
    />
  );
}
