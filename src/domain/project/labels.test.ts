import { suggestCopyName } from './labels';

test('suggests the name with "copy" after it', () => {
  expect(suggestCopyName('Hotel 2F')).toBe('Hotel 2F copy');
});

test('suggests the same name when the suffix would exceed the length limit', () => {
  const name = 'a'.repeat(56);
  expect(suggestCopyName(name)).toBe(name);
});
