import type { KeyValueStorage } from '../../services/types';

export interface WriteQueue {
  /** Queues `value` for `key`, in place of any queued one. A null value removes the key. */
  enqueue(key: string, value: string | null): void;
  /** Copies an unreadable `value` to a key of its own if `key` is ever written. */
  preserveOnOverwrite(key: string, value: string): void;
  /** Stores all queued values in one atomic write. On a failure it rejects, and they stay queued. */
  flush(): Promise<void>;
}

export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const queuedValues = new Map<string, string | null>();
  const preservedValues = new Map<string, string>();
  let lastFlush: Promise<void> = Promise.resolve();

  async function writeQueuedValues(): Promise<void> {
    const batch = [...queuedValues];
    const entries = batch.filter((entry): entry is [string, string] => entry[1] !== null);
    const removedKeys = batch.filter(([, value]) => value === null).map(([key]) => key);
    if (entries.length > 0) {
      await storage.setMany(Object.fromEntries(entries));
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    // A value that was queued during the write is newer, and stays for the next flush.
    for (const [key, value] of batch) {
      if (queuedValues.get(key) === value) {
        queuedValues.delete(key);
      }
    }
  }

  return {
    enqueue(key, value) {
      const preservedValue = preservedValues.get(key);
      if (preservedValue !== undefined) {
        queuedValues.set(`preserved:${Date.now()}:${key}`, preservedValue);
        preservedValues.delete(key);
      }
      queuedValues.set(key, value);
    },
    preserveOnOverwrite(key, value) {
      preservedValues.set(key, value);
    },
    flush() {
      // Writes run one at a time, so an older value never overwrites a newer one.
      lastFlush = lastFlush.then(writeQueuedValues, writeQueuedValues);
      return lastFlush;
    },
  };
}
