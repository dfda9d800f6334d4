import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form';
import { Button, IconButton, SectionHeader, Text } from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { EMPTY_UNIT, type CompanyFormState } from './companySchema';

export function UnitFields({ form }: { form: CompanyFormState }) {
  const { t } = useTranslation('companies');
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'units' });
  const units = useWatch({ control, name: 'units' });
  const activeUnitCount = units.filter(unit => !unit.archived).length;

  function renderAction(index: number) {
    const { unitId, name, archived } = units[index] ?? EMPTY_UNIT;
    if (!archived && activeUnitCount <= 1) {
      return null;
    }
    if (unitId === null) {
      return (
        <IconButton
          variant="plain"
          icon="close"
          label={t('form.removeUnit', { number: index + 1 })}
          onPress={() => remove(index)}
        />
      );
    }
    return (
      <IconButton
        variant="plain"
        icon={archived ? 'restore' : 'archive-outline'}
        label={t(archived ? 'form.restoreUnit' : 'form.archiveUnit', { name })}
        onPress={() => {
          form.clearErrors(`units.${index}.name`);
          form.setValue(`units.${index}.archived`, !archived, { shouldDirty: true });
        }}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('form.units')} />
      <Text variant="secondary" color="textSecondary">
        {t('form.unitsHint')}
      </Text>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`units.${index}.name`}
          label={t('form.unitName', { number: index + 1 })}
          icon="factory"
          suffix={units[index]?.archived ? t('form.unitArchived') : undefined}
          trailingAction={renderAction(index)}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
      ))}
      <Button
        variant="secondary"
        size="medium"
        icon="plus"
        label={t('form.addUnit')}
        onPress={() => append(EMPTY_UNIT)}
      />
    </>
  );
}
