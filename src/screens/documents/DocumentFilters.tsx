import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, IconButton, SearchField, Sheet, SwitchRow } from '../../components/ui';
import { DOCUMENT_OWNER_KINDS, DOCUMENT_TYPES } from '../../domain/documents';
import type { DocumentFilter } from './useDocumentList';

interface DocumentFiltersProps {
  filter: DocumentFilter;
  hasOwnerFilter: boolean;
  onChange: (filter: DocumentFilter) => void;
}

export function DocumentFilters({ filter, hasOwnerFilter, onChange }: DocumentFiltersProps) {
  const { t } = useTranslation(['documents', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const allOption = { value: 'all', label: t('common:all') } as const;
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <SearchField
        testID="document-search"
        value={filter.query}
        onChangeText={query => onChange({ ...filter, query })}
        placeholder={t('list.search')}
        trailingAction={
          <IconButton
            icon="tune-variant"
            variant="plain"
            label={t('list.filters')}
            count={Number(filter.ownerKind !== 'all') + Number(filter.archived)}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <ChipGroup<DocumentFilter['type']>
        layout="scroll"
        accessibilityLabel={t('fields.type')}
        options={[
          allOption,
          ...DOCUMENT_TYPES.map(value => ({ value, label: t(`types.${value}`) })),
        ]}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('list.filters')}
        onClose={closeSheet}
        footer={<Button label={t('list.showResults')} onPress={closeSheet} />}
      >
        {hasOwnerFilter && (
          <ChipGroup<DocumentFilter['ownerKind']>
            label={t('fields.owner')}
            options={[
              allOption,
              ...DOCUMENT_OWNER_KINDS.map(value => ({ value, label: t(`ownerKinds.${value}`) })),
            ]}
            value={filter.ownerKind}
            onChange={ownerKind => onChange({ ...filter, ownerKind })}
          />
        )}
        <SwitchRow
          label={t('list.archived')}
          value={filter.archived}
          onChange={archived => onChange({ ...filter, archived })}
        />
      </Sheet>
    </>
  );
}
