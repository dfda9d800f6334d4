import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow } from '../../components/form';
import { KitEntryRow } from '../../components/kits/KitEntryRow';
import { ItemPickerSheet } from '../../components/ppe/ItemPickerSheet';
import { Button, CardGroup, FieldError, SectionHeader, Stepper, Text } from '../../components/ui';
import { MAX_QUANTITY, MIN_QUANTITY } from '../../domain/deliveryDraft';
import { listEntryItemIds } from '../../domain/kits';
import { KIT_LIMITS } from '../../domain/limits';
import type { KitEntry, PpeItem } from '../../domain/types';
import { selectPpeItemsById, useAppSelector } from '../../store';
import { KitEntrySheet } from './KitEntrySheet';
import type { KitControl } from './kitSchema';

function createEntry(item: PpeItem): KitEntry {
  return { ppeItemId: item.id, alternativePpeItemIds: [], quantity: 1, replaceIntervalDays: null };
}

export function KitEntriesField({ control }: { control: KitControl }) {
  const { t } = useTranslation(['kits', 'deliveries']);
  const itemsById = useAppSelector(selectPpeItemsById);
  const requiresNoPpe = useWatch({ control, name: 'requiresNoPpe' });
  const { field, fieldState, formState } = useController({ control, name: 'entries' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [editedItemId, setEditedItemId] = useState<string>();
  const entries = field.value;
  const editedEntry = entries.find(entry => entry.ppeItemId === editedItemId);
  const otherEntries = entries.filter(entry => entry !== editedEntry);

  function updateEntry(updated: KitEntry) {
    field.onChange(entries.map(entry => (entry.ppeItemId === updated.ppeItemId ? updated : entry)));
  }

  function renderEntry(entry: KitEntry, index: number) {
    const errors = formState.errors.entries?.[index];
    const error =
      errors?.quantity ?? errors?.ppeItemId ?? errors?.alternativePpeItemIds?.find?.(Boolean);
    return (
      <KitEntryRow
        key={entry.ppeItemId}
        entry={entry}
        hideQuantity
        onPress={() => setEditedItemId(entry.ppeItemId)}
        trailingAction={
          <Stepper
            label={t('deliveries:line.quantity', { item: itemsById.get(entry.ppeItemId)?.name })}
            value={entry.quantity}
            min={MIN_QUANTITY}
            max={MAX_QUANTITY}
            invalid={errors?.quantity !== undefined}
            onChange={quantity => updateEntry({ ...entry, quantity })}
          />
        }
        footer={error && <FieldError message={error.message} />}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('entries.title')} />
      {!requiresNoPpe && (
        <>
          <CardGroup>
            {entries.map(renderEntry)}
            <Button
              variant="text"
              icon="plus"
              label={t('entries.add')}
              onPress={() => setIsPickerVisible(true)}
            />
          </CardGroup>
          <FieldError message={fieldState.error?.message ?? fieldState.error?.root?.message} />
          {entries.length > 0 && (
            <Text variant="secondary" color="textSecondary">
              {t('entries.hint')}
            </Text>
          )}
        </>
      )}
      <CardGroup>
        <FormSwitchRow
          control={control}
          name="requiresNoPpe"
          label={t('noPpe.title')}
          description={t('noPpe.hint')}
        />
      </CardGroup>
      {isPickerVisible && (
        <ItemPickerSheet
          title={t('entries.add')}
          addedItemIds={entries.flatMap(listEntryItemIds)}
          maxSelectionCount={KIT_LIMITS.entryCount - entries.length}
          limitMessage={t('errors.tooManyEntries', { max: KIT_LIMITS.entryCount })}
          onAdd={items => {
            field.onChange([...entries, ...items.map(createEntry)]);
            setIsPickerVisible(false);
          }}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
      {editedEntry && (
        <KitEntrySheet
          entry={editedEntry}
          kitItemIds={entries.flatMap(listEntryItemIds)}
          onChange={updateEntry}
          onRemove={() => field.onChange(otherEntries)}
          onClose={() => setEditedItemId(undefined)}
        />
      )}
    </>
  );
}
