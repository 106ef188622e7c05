import fc from 'fast-check';
import { getImageFileName } from './images';

const SEED = 4;
const urlArbitrary = fc.string({
  unit: fc.constantFrom(...'/\\._2faA%?:é\0'),
  maxLength: 6,
});

test('any URL gives a plain file name', () => {
  fc.assert(
    fc.property(fc.oneof(urlArbitrary, fc.string({ unit: 'binary' })), url => {
      expect(getImageFileName(url)).toMatch(/^image[a-z0-9._-]*$/);
    }),
    { seed: SEED },
  );
});

test('different URLs give different file names', () => {
  const urls = new Set(fc.sample(urlArbitrary, { seed: SEED, numRuns: 20_000 }));

  expect(new Set([...urls].map(getImageFileName)).size).toBe(urls.size);
});

test('the file name keeps the extension', () => {
  expect(getImageFileName('/media/s101.png')).toMatch(/s101\.png$/);
});
