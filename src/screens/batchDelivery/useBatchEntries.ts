import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  addItemLines,
  canReceiveDelivery,
  createBatchEntries,
  reconcileClosings,
  type BatchEntry,
  type BatchTarget,
} from '../../domain/batchDelivery';
import type { DraftLine } from '../../domain/deliveryDraft';
import { suggestDeliveryLines } from '../../domain/deliverySuggestions';
import type { PpeFile, PpeItem } from '../../domain/types';
import {
  selectDueContext,
  selectEmployeeKit,
  selectPpeFile,
  selectPpeItemsById,
  useAppSelector,
  useAppStore,
} from '../../store';

/** An entry with the employee's current file, which is undefined once they leave the scope. */
export interface ResolvedEntry extends BatchEntry {
  file: PpeFile | undefined;
}

export type BatchEntries = ReturnType<typeof useBatchEntries>;

/** The deliveries of a batch, kept consistent with the snapshot until each one is signed. */
export function useBatchEntries(targets: BatchTarget[]) {
  const store = useAppStore();
  const context = useAppSelector(selectDueContext);
  const itemsById = useAppSelector(selectPpeItemsById);
  const getKit = (employeeId: string) => selectEmployeeKit(store.getState(), employeeId);
  const [entries, setEntries] = useState(() =>
    createBatchEntries(targets, {
      getFile: employeeId => selectPpeFile(store.getState(), employeeId),
      getKit,
      suggestLines: file =>
        suggestDeliveryLines(file, getKit(file.employee.id), itemsById, context),
      itemsById,
      context,
    }),
  );
  const [signedEntries, setSignedEntries] = useState<BatchEntry[]>([]);
  const files = useAppSelector(
    state => entries.map(entry => selectPpeFile(state, entry.employeeId)),
    shallowEqual,
  );
  const unsignedEntries = entries.map<ResolvedEntry>((entry, index) => {
    const file = files[index];
    return { ...entry, file, lines: file ? reconcileClosings(entry.lines, file) : entry.lines };
  });

  function removeEntry({ deliveryId }: BatchEntry) {
    setEntries(current => current.filter(entry => entry.deliveryId !== deliveryId));
  }

  return {
    unsignedEntries,
    signableEntries: unsignedEntries.filter(
      ({ file, lines }) => canReceiveDelivery(file) && lines.length > 0,
    ),
    signedEntries,
    removeEntry,
    setLines({ deliveryId }: BatchEntry, lines: DraftLine[]) {
      setEntries(current =>
        current.map(entry => (entry.deliveryId === deliveryId ? { ...entry, lines } : entry)),
      );
    },
    /** Adds `items` to the entry with `deliveryId`, or to every entry when it is omitted. */
    addItems(items: PpeItem[], deliveryId?: string) {
      setEntries(
        unsignedEntries.map(({ file, ...entry }) =>
          canReceiveDelivery(file) && (deliveryId ?? entry.deliveryId) === entry.deliveryId
            ? { ...entry, lines: addItemLines(entry.lines, items, file, context) }
            : entry,
        ),
      );
    },
    markSigned(entry: BatchEntry) {
      removeEntry(entry);
      setSignedEntries(current => [...current, entry]);
    },
  };
}
