import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LocationStatus } from '../../components/deliveries/LocationStatus';
import type { DeliveryLocation } from '../../components/deliveries/useDeliveryLocation';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  SegmentedControl,
  showToast,
} from '../../components/ui';
import { calculateItemTotals } from '../../domain/batchDelivery';
import { selectIsCompanyArchived, selectPpeItemsById, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { CatalogPickerSheet } from '../deliveries/CatalogPickerSheet';
import { EntryCard } from './EntryCard';
import { ItemTotals } from './ItemTotals';
import type { BatchEntries, ResolvedEntry } from './useBatchEntries';
import { useLineValidation } from './useLineValidation';

interface BatchReviewProps {
  batch: BatchEntries;
  location: DeliveryLocation;
  onStart: () => void;
  onClose: () => void;
}

/** The technician's check of every unsigned delivery, before the employees hold the phone. */
export function BatchReview({ batch, location, onStart, onClose }: BatchReviewProps) {
  const { t } = useTranslation('batchDelivery');
  const itemsById = useAppSelector(selectPpeItemsById);
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const { findErrorMessage } = useLineValidation();
  const [view, setView] = useState<'people' | 'totals'>('people');
  const [expandedId, setExpandedId] = useState<string | null>(null);
  // Without `entry`, the picker adds to every entry.
  const [picker, setPicker] = useState<{ entry?: ResolvedEntry } | null>(null);
  const { unsignedEntries, signableEntries } = batch;
  const totals = calculateItemTotals(
    signableEntries.flatMap(entry => entry.lines),
    itemsById,
  );
  const totalQuantity = totals.reduce((sum, total) => sum + total.quantity, 0);
  const header = <ScreenHeader title={t('title')} backVariant="close" onBack={onClose} />;

  function startSigning() {
    Keyboard.dismiss();
    const invalidEntry = signableEntries.find(entry => findErrorMessage(entry.lines));
    if (invalidEntry === undefined) {
      onStart();
      return;
    }
    setView('people');
    setExpandedId(invalidEntry.deliveryId);
    const message = joinDetails(invalidEntry.employeeName, findErrorMessage(invalidEntry.lines));
    showToast({ tone: 'danger', message });
  }

  if (unsignedEntries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-group-outline"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      banner={<SyncBanner />}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('review.view')}
          options={[
            { value: 'people', label: t('review.people', { total: unsignedEntries.length }) },
            { value: 'totals', label: t('review.totals', { total: totalQuantity }) },
          ]}
          value={view}
          onChange={setView}
        />
      }
      footer={
        <Button
          label={t('review.start', { count: signableEntries.length })}
          disabled={isArchived || signableEntries.length === 0}
          onPress={startSigning}
        />
      }
    >
      <Button
        variant="secondary"
        size="medium"
        icon="account-multiple-plus-outline"
        label={t('review.addForEveryone')}
        onPress={() => setPicker({})}
      />
      {view === 'totals' ? (
        <ItemTotals totals={totals} />
      ) : (
        unsignedEntries.map(entry => (
          <EntryCard
            key={entry.deliveryId}
            entry={entry}
            isExpanded={entry.deliveryId === expandedId}
            onToggle={() =>
              setExpandedId(entry.deliveryId === expandedId ? null : entry.deliveryId)
            }
            onLinesChange={lines => batch.setLines(entry, lines)}
            onAddItem={() => setPicker({ entry })}
            onRemove={() => batch.removeEntry(entry)}
          />
        ))
      )}
      <LocationStatus location={location} />
      {picker && (
        <CatalogPickerSheet
          file={picker.entry?.file}
          addedItemIds={picker.entry?.lines.map(line => line.ppeItemId) ?? []}
          onAdd={items => {
            setPicker(null);
            batch.addItems(items, picker.entry?.deliveryId);
          }}
          onClose={() => setPicker(null)}
        />
      )}
    </Screen>
  );
}
