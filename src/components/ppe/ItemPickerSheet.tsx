import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSearchMatcher, normalizeSearchText } from '../../domain/search';
import type { PpeItem } from '../../domain/types';
import { selectCatalog, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { ItemCheckRow } from '../deliveries/ItemCheckRow';
import { useMultipleSelection } from '../deliveries/useMultipleSelection';
import { Banner, Button, SearchField, Sheet, Text } from '../ui';

export interface ItemPickerSheetProps {
  title: string;
  /** These items are listed as checked and disabled. */
  addedItemIds: string[];
  maxSelectionCount: number;
  /** Shown once `maxSelectionCount` items are selected. */
  limitMessage: string;
  /** Appended to the item's subtitle. */
  getItemNote?: (item: PpeItem) => string | undefined;
  onAdd: (items: PpeItem[]) => void;
  onClose: () => void;
}

/** A multiple choice among the catalog's items that are not archived. */
export function ItemPickerSheet(props: ItemPickerSheetProps) {
  const { title, addedItemIds, maxSelectionCount, limitMessage, getItemNote, onAdd, onClose } =
    props;
  const { t } = useTranslation(['deliveries', 'common', 'domain']);
  const catalog = useAppSelector(selectCatalog);
  const [query, setQuery] = useState('');
  const { selectedItems, isSelected, toggleItem } = useMultipleSelection<PpeItem>();
  const isFull = selectedItems.length >= maxSelectionCount;
  const matchesQuery = createSearchMatcher(query);
  const items = catalog.filter(
    item =>
      !item.archived && matchesQuery(normalizeSearchText(`${item.name} ${item.certificateNo}`)),
  );

  function describeItem(item: PpeItem) {
    const { category, certificateNo } = item;
    return joinDetails(
      certificateNo ? t('line.certificate', { certificateNo }) : t(`domain:category.${category}`),
      getItemNote?.(item),
    );
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {isFull && <Banner message={limitMessage} />}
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
