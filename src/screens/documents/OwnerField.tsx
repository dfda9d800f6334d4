import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, OptionList, SearchField, SelectField, Sheet } from '../../components/ui';
import { PickerField } from '../../components/ui/PickerField';
import { DOCUMENT_OWNER_KINDS } from '../../domain/documents';
import type { DocumentOwner } from '../../domain/types';
import { useEmployeeSearch } from '../../hooks/useEmployeeSearch';
import { selectActiveCompany, selectCatalog, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

/** A sheet is not virtualised, and OptionList adds a search field of its own above this count. */
const MAX_EMPLOYEE_OPTION_COUNT = 10;

interface OwnerFieldProps {
  /** `id` is empty until a record of that kind is chosen. */
  value: DocumentOwner;
  error: string | undefined;
  onChange: (owner: DocumentOwner) => void;
}

function EmployeeField({ value, error, onChange }: OwnerFieldProps) {
  const { t } = useTranslation(['documents', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const options = useEmployeeSearch(query, 'all')
    .slice(0, MAX_EMPLOYEE_OPTION_COUNT)
    .map(({ employee }) => ({
      value: employee.id,
      label: employee.name,
      description: joinDetails(employee.registrationNo, employee.jobTitle),
    }));

  function selectEmployee(id: string) {
    setIsOpen(false);
    onChange({
      kind: 'employee',
      id,
      name: options.find(option => option.value === id)?.label ?? '',
    });
  }

  return (
    <>
      <PickerField
        label={t('ownerKinds.employee')}
        valueText={value.name || undefined}
        placeholder={t('common:field.selectPlaceholder')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('ownerKinds.employee')} onClose={() => setIsOpen(false)}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('form.searchEmployees')}
        />
        <OptionList options={options} value={value.id} onChange={selectEmployee} />
      </Sheet>
    </>
  );
}

export function OwnerField({ value, error, onChange }: OwnerFieldProps) {
  const { t } = useTranslation('documents');
  const units = useAppSelector(selectActiveCompany)?.units ?? [];
  const items = useAppSelector(selectCatalog).filter(
    item => !item.archived || item.id === value.id,
  );
  const records = value.kind === 'unit' ? units : items;

  return (
    <>
      <ChipGroup
        label={t('fields.owner')}
        options={DOCUMENT_OWNER_KINDS.map(kind => ({
          value: kind,
          label: t(`ownerKinds.${kind}`),
        }))}
        value={value.kind}
        onChange={kind => kind !== value.kind && onChange({ kind, id: '', name: '' })}
      />
      {value.kind === 'employee' && (
        <EmployeeField value={value} error={error} onChange={onChange} />
      )}
      {(value.kind === 'unit' || value.kind === 'ppe_item') && (
        <SelectField
          label={t(`ownerKinds.${value.kind}`)}
          options={records.map(({ id, name }) => ({ value: id, label: name }))}
          value={value.id}
          error={error}
          onChange={id =>
            onChange({ ...value, id, name: records.find(record => record.id === id)?.name ?? '' })
          }
        />
      )}
    </>
  );
}
