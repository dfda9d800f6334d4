import { comparePpeFiles, type Snapshot } from '../../domain/snapshot';
import type { PpeFile, PpeItem, SnapshotReferenceData } from '../../domain/types';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { SyncedSnapshot, SyncTimes } from '../slices/snapshot';
import { createVersionedRows, listKeys } from './versionedRows';

/** A snapshot of another version is discarded and pulled again. */
const SNAPSHOT_VERSION = 2;
const MANIFEST_KEY = 'snapshot:manifest';
const PART_KEY_PREFIX = 'snapshot:part:';
/** In UTF-16 code units of JSON, so at most 450 KB in UTF-8. */
const MAX_PART_LENGTH = 150_000;

interface Part<Item> {
  index: number;
  items: Item[];
}

interface Manifest extends SyncTimes, Pick<Snapshot, 'scope' | 'cursor' | 'revision'> {
  userId: string;
  referenceData: Omit<SnapshotReferenceData, 'ppeItems'>;
  filePartIndexes: number[];
  itemPartIndexes: number[];
}

export type SnapshotStorage = ReturnType<typeof createSnapshotStorage>;

function splitByLength<Item>(items: Item[]): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupLength = Infinity;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    if (groupLength + itemLength > MAX_PART_LENGTH) {
      group = [];
      groups.push(group);
      groupLength = 0;
    }
    group.push(item);
    groupLength += itemLength;
  }
  return groups;
}

async function removeUnusedParts(storage: KeyValueStore, usedIndexes: number[]): Promise<void> {
  const usedKeys = new Set(usedIndexes.map(index => PART_KEY_PREFIX + index));
  const keys = await listKeys(storage, PART_KEY_PREFIX);
  await Promise.all(keys.filter(key => !usedKeys.has(key)).map(key => storage.removeItem(key)));
}

export async function clearStoredSnapshot(storage: KeyValueStore): Promise<void> {
  await storage.removeItem(MANIFEST_KEY);
  await removeUnusedParts(storage, []);
}

/**
 * Stores the snapshot of `userId` copy-on-write: changed parts get new rows, and the manifest,
 * which holds the cursor, is written last. After a crash it names the old parts or the new ones.
 * Calls must not overlap.
 */
export function createSnapshotStorage(storage: KeyValueStore, userId: string) {
  const manifestRows = createVersionedRows<Manifest>(storage, SNAPSHOT_VERSION);
  let saved: { snapshot: Snapshot; files: Part<PpeFile>[]; items: Part<PpeItem>[] } | null = null;
  let nextPartIndex = 0;

  async function readParts<Item>(indexes: number[]): Promise<Part<Item>[] | null> {
    const { readRow } = createVersionedRows<Item[]>(storage, SNAPSHOT_VERSION);
    const parts = await Promise.all(
      indexes.map(async index => {
        const items = await readRow(PART_KEY_PREFIX + index);
        return items && { index, items };
      }),
    );
    return parts.every(part => part !== null) ? parts : null;
  }

  /** Keeps each of `parts` whose items are all in `items` by identity, and writes the other items. */
  async function writeParts<Item>(parts: Part<Item>[], items: Item[]): Promise<Part<Item>[]> {
    const { writeRow } = createVersionedRows<Item[]>(storage, SNAPSHOT_VERSION);
    const unsavedItems = new Set(items);
    const nextParts = parts.filter(part => part.items.every(item => unsavedItems.has(item)));
    // Pure additions extend the last part, so that they do not accumulate as one row each.
    if (
      nextParts.length === parts.length &&
      parts.flatMap(part => part.items).length < items.length
    ) {
      nextParts.pop();
    }
    nextParts.forEach(part => part.items.forEach(item => unsavedItems.delete(item)));
    for (const group of splitByLength([...unsavedItems])) {
      const index = nextPartIndex++;
      await writeRow(PART_KEY_PREFIX + index, group);
      nextParts.push({ index, items: group });
    }
    return nextParts;
  }

  return {
    /** Resolves to null when no complete snapshot of this user and version is stored. */
    async loadSnapshot(): Promise<SyncedSnapshot | null> {
      const manifest = await manifestRows.readRow(MANIFEST_KEY);
      const files = manifest && (await readParts<PpeFile>(manifest.filePartIndexes));
      const items = manifest && (await readParts<PpeItem>(manifest.itemPartIndexes));
      if (manifest?.userId !== userId || files === null || items === null) {
        await clearStoredSnapshot(storage);
        return null;
      }
      const { scope, cursor, revision, referenceData, lastSyncedAt, clockOffsetMs } = manifest;
      const snapshot: Snapshot = {
        scope,
        cursor,
        revision,
        referenceData: { ...referenceData, ppeItems: items.flatMap(part => part.items) },
        ppeFiles: files.flatMap(part => part.items).sort(comparePpeFiles),
      };
      saved = { snapshot, files, items };
      nextPartIndex = Math.max(-1, ...manifest.filePartIndexes, ...manifest.itemPartIndexes) + 1;
      return { snapshot, lastSyncedAt, clockOffsetMs };
    },

    isSaved: (snapshot: Snapshot) => saved?.snapshot === snapshot,

    async saveSnapshot({ snapshot, lastSyncedAt, clockOffsetMs }: SyncedSnapshot): Promise<void> {
      const { ppeItems, ...referenceData } = snapshot.referenceData;
      const files = await writeParts(saved?.files ?? [], snapshot.ppeFiles);
      const items = await writeParts(saved?.items ?? [], ppeItems);
      const filePartIndexes = files.map(part => part.index);
      const itemPartIndexes = items.map(part => part.index);
      await manifestRows.writeRow(MANIFEST_KEY, {
        userId,
        scope: snapshot.scope,
        cursor: snapshot.cursor,
        revision: snapshot.revision,
        referenceData,
        lastSyncedAt,
        clockOffsetMs,
        filePartIndexes,
        itemPartIndexes,
      });
      saved = { snapshot, files, items };
      await removeUnusedParts(storage, [...filePartIndexes, ...itemPartIndexes]);
    },

    clearSnapshot(): Promise<void> {
      saved = null;
      return clearStoredSnapshot(storage);
    },
  };
}
