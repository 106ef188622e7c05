import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('returns null for a removed key', async () => {
  const storage = createStorage();
  await storage.setMany({ a: '1', b: '2' });

  await storage.removeMany(['a']);

  expect(await storage.getMany(['a', 'b'])).toEqual({ a: null, b: '2' });
});

test('reads 2,000 keys with at most 999 in one query', async () => {
  const entries = Object.fromEntries(Array.from({ length: 2000 }, (_, index) => [index, 'value']));
  const storage = createStorage();
  await storage.setMany(entries);
  const getMany = jest.spyOn(createAsyncStorage('vanitone'), 'getMany');

  expect(await storage.getMany(Object.keys(entries))).toEqual(entries);

  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([900, 900, 200]);
});
