import { useTranslation } from 'react-i18next';

import { ItemPickerSheet, type ItemPickerSheetProps } from '../../components/ppe/ItemPickerSheet';
import { MAX_LINE_COUNT } from '../../domain/deliveryDraft';
import type { PpeFile } from '../../domain/types';

type CatalogPickerSheetProps = Pick<ItemPickerSheetProps, 'addedItemIds' | 'onAdd' | 'onClose'> & {
  /** Omitted when the items are for several employees. */
  file?: PpeFile;
};

export function CatalogPickerSheet({ file, ...props }: CatalogPickerSheetProps) {
  const { t } = useTranslation('deliveries');
  const isInUse = (itemId: string) => file?.linesInUse.some(line => line.ppeItemId === itemId);
  return (
    <ItemPickerSheet
      {...props}
      title={t('picker.title')}
      maxSelectionCount={MAX_LINE_COUNT - props.addedItemIds.length}
      limitMessage={t('errors.tooManyItems', { max: MAX_LINE_COUNT })}
      getItemNote={({ id }) => (isInUse(id) ? t('picker.inUse') : undefined)}
    />
  );
}
