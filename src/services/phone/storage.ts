import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** Each key is a query parameter, and SQLite before 3.32 (Android 11) accepts 999 of them. */
const MAX_KEYS_PER_QUERY = 900;

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage('vanitone');
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const batches = await Promise.all(splitKeys(keys).map(batch => database.getMany(batch)));
      return Object.assign({}, ...batches);
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      await Promise.all(splitKeys(keys).map(batch => database.removeMany(batch)));
    },
  };
}
