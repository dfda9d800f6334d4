import type { KeyValueStore } from '../../services/KeyValueStore';

/** Reads and writes JSON rows of one schema version. */
export function createVersionedRows<Value>(storage: KeyValueStore, version: number) {
  return {
    /** Resolves to null when the row is missing, is not JSON, or has another version. */
    async readRow(key: string): Promise<Value | null> {
      const text = await storage.getItem(key);
      try {
        const row: { version: number; value: Value } | null = JSON.parse(text ?? 'null');
        return row?.version === version ? row.value : null;
      } catch {
        return null;
      }
    },
    writeRow(key: string, value: Value): Promise<void> {
      return storage.setItem(key, JSON.stringify({ version, value }));
    },
  };
}

export async function listKeys(storage: KeyValueStore, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}
