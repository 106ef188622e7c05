import { createFakeServices } from '.';

test('refuses to write into a missing directory', async () => {
  await expect(createFakeServices().files.writeText('a/b.txt', '')).rejects.toThrow('ENOENT');
});

test('refuses to move onto an existing path', async () => {
  const { files } = createFakeServices();
  await files.makeDirectory('a');
  await files.makeDirectory('b');

  await expect(files.move('a', 'b')).rejects.toThrow('EEXIST');
});

test('moves a directory with its files', async () => {
  const { files } = createFakeServices();
  await files.makeDirectory('a/images');
  await files.writeText('a/images/1.txt', 'one');

  await files.move('a', 'b');

  expect(files.listAllFiles()).toEqual(['b/images/1.txt']);
});

test('fails only the nth write', async () => {
  const { storage, faults } = createFakeServices();
  faults.inject({ effect: 'fail', nth: 2, count: 1 });

  await Promise.allSettled(['a', 'b', 'c'].map(key => storage.setMany({ [key]: '1' })));

  expect(await storage.getAllKeys()).toEqual(['a', 'c']);
});

test('keeps the data on restart and ignores writes of the killed instance', async () => {
  const services = createFakeServices({ storageEntries: { a: '1' } });

  const restartedServices = services.restart();
  void services.storage.setMany({ a: '2' });

  expect(await restartedServices.storage.getMany(['a'])).toEqual({ a: '1' });
});
