import { useState } from 'react';

/** Keeps a selection of records, by id, in the order of selection. */
export function useMultipleSelection<Item extends { id: string }>() {
  const [selectedItems, setSelectedItems] = useState<Item[]>([]);
  const isSelected = (item: Item) => selectedItems.some(({ id }) => id === item.id);

  function toggleItem(item: Item) {
    setSelectedItems(
      isSelected(item)
        ? selectedItems.filter(({ id }) => id !== item.id)
        : [...selectedItems, item],
    );
  }

  return { selectedItems, setSelectedItems, isSelected, toggleItem };
}
