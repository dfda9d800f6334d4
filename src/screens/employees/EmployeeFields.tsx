import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INVITE_EMAIL_INPUT_PROPS } from '../../components/employees/inviteEmail';
import { FormDateField, FormSelectField, FormTextField } from '../../components/form';
import type { Unit } from '../../domain/types';
import { selectActiveUnit, useAppSelector } from '../../store';
import { BadgeCodeField } from './BadgeCodeField';
import type { EmployeeFormOutput, EmployeeFormValues } from './employeeSchema';
import { JobTitleSuggestions } from './JobTitleSuggestions';

interface EmployeeFieldsProps {
  form: UseFormReturn<EmployeeFormValues, unknown, EmployeeFormOutput>;
  units: Unit[];
  /** An existing employee is invited from their PPE file. */
  isNewEmployee: boolean;
}

export function EmployeeFields({ form, units, isNewEmployee }: EmployeeFieldsProps) {
  const { t } = useTranslation(['employees', 'confirmation']);
  const activeUnit = useAppSelector(selectActiveUnit);
  const { control, setFocus, setValue } = form;
  const [jobTitle, unitId] = useWatch({ control, name: ['jobTitle', 'unitId'] });
  const isOtherUnit = activeUnit !== null && unitId !== '' && unitId !== activeUnit.id;

  // Autofill is off because it would offer the data of the phone's owner, not the employee's.
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('registrationNo')}
      />
      <FormTextField
        control={control}
        name="registrationNo"
        label={t('form.registrationNo')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('jobTitle')}
      />
      <FormTextField
        control={control}
        name="jobTitle"
        label={t('form.jobTitle')}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <JobTitleSuggestions
        query={jobTitle}
        onSelect={title => setValue('jobTitle', title, { shouldDirty: true, shouldValidate: true })}
      />
      <FormSelectField
        control={control}
        name="unitId"
        label={t('form.unit')}
        icon="factory"
        options={units.map(unit => ({ value: unit.id, label: unit.name }))}
        hint={isOtherUnit ? t('form.otherUnitHint', { unitName: activeUnit.name }) : undefined}
      />
      <FormTextField
        control={control}
        name="phone"
        optional
        label={t('form.phone')}
        hint={t('form.phoneHint')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
      />
      <FormDateField control={control} name="hireDate" label={t('form.hireDate')} />
      <BadgeCodeField form={form} />
      {isNewEmployee && (
        <FormTextField
          {...INVITE_EMAIL_INPUT_PROPS}
          control={control}
          name="inviteEmail"
          optional
          label={t('confirmation:access.inviteEmail')}
          hint={t('confirmation:access.inviteEmailHint')}
          enterKeyHint="done"
        />
      )}
    </>
  );
}
