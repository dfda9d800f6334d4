import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createDaysSchema, FormDaysField } from '../../components/form';
import { CategoryTile } from '../../components/ppe/CategoryTile';
import { ItemPickerSheet } from '../../components/ppe/ItemPickerSheet';
import { Button, CardGroup, Field, IconButton, ListRow, Sheet } from '../../components/ui';
import { KIT_LIMITS, REPLACE_INTERVAL_DAYS_RANGE } from '../../domain/limits';
import type { KitEntry } from '../../domain/types';
import { selectPpeItemsById, useAppSelector } from '../../store';

const INTERVAL_PRESETS = [30, 90, 180, 365];

interface KitEntrySheetProps {
  entry: KitEntry;
  /** Every item and alternative of the kit. An item belongs to one entry at most. */
  kitItemIds: string[];
  onChange: (entry: KitEntry) => void;
  onRemove: () => void;
  onClose: () => void;
}

function createIntervalSchema() {
  return z.object({
    days: z
      .string()
      .trim()
      .transform(text => text || null)
      .pipe(createDaysSchema(REPLACE_INTERVAL_DAYS_RANGE).nullable()),
  });
}

export function KitEntrySheet({
  entry,
  kitItemIds,
  onChange,
  onRemove,
  onClose,
}: KitEntrySheetProps) {
  const { t } = useTranslation(['kits', 'catalog', 'common']);
  const itemsById = useAppSelector(selectPpeItemsById);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createIntervalSchema()),
    defaultValues: { days: String(entry.replaceIntervalDays ?? '') },
  });
  const item = itemsById.get(entry.ppeItemId);
  const alternativeIds = entry.alternativePpeItemIds;

  const setAlternativeIds = (alternativePpeItemIds: string[]) =>
    onChange({ ...entry, alternativePpeItemIds });
  const applyInterval = handleSubmit(({ days }) => {
    onChange({ ...entry, replaceIntervalDays: days });
    onClose();
  });

  return (
    <>
      <Sheet
        visible
        title={item?.name ?? ''}
        // Dismissing the sheet keeps a valid interval.
        onClose={() => applyInterval().then(onClose)}
        footer={
          <>
            <Button label={t('common:actions.done')} onPress={() => applyInterval()} />
            <Button
              variant="dangerText"
              size="medium"
              label={t('entry.remove')}
              onPress={() => {
                onRemove();
                onClose();
              }}
            />
          </>
        }
      >
        <Field label={t('entry.alternatives')} hint={t('entry.alternativesHint')} optional>
          <CardGroup>
            {alternativeIds
              .flatMap(id => itemsById.get(id) ?? [])
              .map(({ id, name, category }) => (
                <ListRow
                  key={id}
                  leading={<CategoryTile category={category} />}
                  title={name}
                  trailingAction={
                    <IconButton
                      variant="plain"
                      icon="close"
                      label={t('entry.removeAlternative', { name })}
                      onPress={() =>
                        setAlternativeIds(alternativeIds.filter(otherId => otherId !== id))
                      }
                    />
                  }
                />
              ))}
            <Button
              variant="text"
              size="medium"
              icon="plus"
              label={t('entry.addAlternative')}
              onPress={() => setIsPickerVisible(true)}
            />
          </CardGroup>
        </Field>
        <FormDaysField
          control={control}
          name="days"
          label={t('entry.intervalLabel')}
          optional
          placeholder={
            item?.replaceIntervalDays
              ? t('entry.catalogInterval', { days: item.replaceIntervalDays })
              : t('catalog:noInterval')
          }
          presets={INTERVAL_PRESETS}
        />
      </Sheet>
      {isPickerVisible && (
        <ItemPickerSheet
          title={t('entry.alternativesTo', { name: item?.name })}
          addedItemIds={kitItemIds}
          maxSelectionCount={KIT_LIMITS.alternativeCount - alternativeIds.length}
          limitMessage={t('errors.tooManyAlternatives', { max: KIT_LIMITS.alternativeCount })}
          onAdd={items => {
            setAlternativeIds([...alternativeIds, ...items.map(({ id }) => id)]);
            setIsPickerVisible(false);
          }}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
