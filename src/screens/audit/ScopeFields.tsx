import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSegmentedControl } from '../../components/form';
import { Chip, Field, PickerField } from '../../components/ui';
import { selectActiveCompany, useAppSelector } from '../../store';
import { spacing } from '../../styles';
import { SCOPE_KINDS, type AuditExportRequest, type AuditExportValues } from './auditExportSchema';
import { EmployeeSearchSheet } from './EmployeeSearchSheet';

interface ScopeFieldsProps {
  companyId: string;
  control: Control<AuditExportValues, unknown, AuditExportRequest>;
}

export function ScopeFields({ companyId, control }: ScopeFieldsProps) {
  const { t } = useTranslation('audit');
  const units = useAppSelector(selectActiveCompany)?.units;
  const scopeKind = useWatch({ control, name: 'scopeKind' });
  const unitIds = useController({ control, name: 'unitIds' });
  const employee = useController({ control, name: 'employee' });
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const selectedIds = unitIds.field.value;

  const toggleUnit = (unitId: string) =>
    unitIds.field.onChange(
      selectedIds.includes(unitId)
        ? selectedIds.filter(id => id !== unitId)
        : [...selectedIds, unitId],
    );

  return (
    <>
      <FormSegmentedControl
        control={control}
        name="scopeKind"
        label={t('scope.label')}
        sizing="content"
        options={SCOPE_KINDS.map(value => ({ value, label: t(`scope.kind.${value}`) }))}
      />
      {scopeKind === 'units' && (
        <Field error={unitIds.fieldState.error?.message}>
          <View style={styles.chips}>
            {units?.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                icon={selectedIds.includes(id) ? 'check' : undefined}
                selected={selectedIds.includes(id)}
                onPress={() => toggleUnit(id)}
              />
            ))}
          </View>
        </Field>
      )}
      {scopeKind === 'employee' && (
        <PickerField
          icon="account-search-outline"
          label={t('scope.employee')}
          valueText={employee.field.value?.name}
          placeholder={t('scope.employeeRequired')}
          error={employee.fieldState.error?.message}
          onPress={() => setIsSearchOpen(true)}
        />
      )}
      {isSearchOpen && (
        <EmployeeSearchSheet
          companyId={companyId}
          onSelect={({ id, name }) => {
            setIsSearchOpen(false);
            employee.field.onChange({ id, name });
          }}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
