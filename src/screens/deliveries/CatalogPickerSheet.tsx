import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemCheckRow } from '../../components/deliveries/ItemCheckRow';
import { useMultipleSelection } from '../../components/deliveries/useMultipleSelection';
import { Banner, Button, SearchField, Sheet, Text } from '../../components/ui';
import { MAX_LINE_COUNT } from '../../domain/deliveryDraft';
import { createSearchMatcher, normalizeSearchText } from '../../domain/search';
import type { PpeFile, PpeItem } from '../../domain/types';
import { selectCatalog, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

interface CatalogPickerSheetProps {
  /** Omitted when the items are for several employees. */
  file?: PpeFile;
  /** The items that the delivery already has. They are listed as checked and disabled. */
  addedItemIds: string[];
  onAdd: (items: PpeItem[]) => void;
  onClose: () => void;
}

export function CatalogPickerSheet({
  file,
  addedItemIds,
  onAdd,
  onClose,
}: CatalogPickerSheetProps) {
  const { t } = useTranslation(['deliveries', 'common', 'domain']);
  const catalog = useAppSelector(selectCatalog);
  const [query, setQuery] = useState('');
  const { selectedItems, isSelected, toggleItem } = useMultipleSelection<PpeItem>();
  const isFull = addedItemIds.length + selectedItems.length >= MAX_LINE_COUNT;
  const matchesQuery = createSearchMatcher(query);
  const items = catalog.filter(
    item =>
      !item.archived && matchesQuery(normalizeSearchText(`${item.name} ${item.certificateNo}`)),
  );

  function describeItem({ id, category, certificateNo }: PpeItem) {
    return joinDetails(
      certificateNo ? t('line.certificate', { certificateNo }) : t(`domain:category.${category}`),
      file?.linesInUse.some(line => line.ppeItemId === id) && t('picker.inUse'),
    );
  }

  return (
    <Sheet
      visible
      title={t('picker.title')}
      onClose={onClose}
      footer={
        <>
          {isFull && <Banner message={t('errors.tooManyItems', { max: MAX_LINE_COUNT })} />}
          <Button
            label={t('picker.add', { count: selectedItems.length })}
            disabled={selectedItems.length === 0}
            onPress={() => onAdd(selectedItems)}
          />
        </>
      }
    >
      <SearchField value={query} onChangeText={setQuery} placeholder={t('picker.search')} />
      <View>
        {items.map(item => {
          const isAdded = addedItemIds.includes(item.id);
          return (
            <ItemCheckRow
              key={item.id}
              title={item.name}
              subtitle={describeItem(item)}
              category={item.category}
              checked={isAdded || isSelected(item)}
              disabled={isAdded || (isFull && !isSelected(item))}
              onPress={() => toggleItem(item)}
            />
          );
        })}
        {items.length === 0 && (
          <Text color="textSecondary" align="center">
            {t('common:field.noOptions')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
