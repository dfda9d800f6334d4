import { useTranslation } from 'react-i18next';

import type { PpeItem } from '../../domain/types';
import { selectCatalog, useAppSelector } from '../../store';
import { CATEGORY_ICONS } from '../ppe/categoryIcons';
import { OptionList, Sheet } from '../ui';

interface ReplacementItemSheetProps {
  ppeItemId: string;
  /** Not called when the user picks the current item again. */
  onChange: (item: PpeItem) => void;
  onClose: () => void;
}

export function ReplacementItemSheet({ ppeItemId, onChange, onClose }: ReplacementItemSheetProps) {
  const { t } = useTranslation(['returns', 'domain']);
  const items = useAppSelector(selectCatalog).filter(item => !item.archived);

  function selectItem(selectedId: string) {
    const item = items.find(({ id }) => id === selectedId);
    if (item && selectedId !== ppeItemId) {
      onChange(item);
    }
    onClose();
  }

  return (
    <Sheet visible title={t('replacement.newItem')} onClose={onClose}>
      <OptionList
        options={items.map(({ id, name, category }) => ({
          value: id,
          label: name,
          description: t(`domain:category.${category}`),
          icon: CATEGORY_ICONS[category],
        }))}
        value={ppeItemId}
        onChange={selectItem}
      />
    </Sheet>
  );
}
