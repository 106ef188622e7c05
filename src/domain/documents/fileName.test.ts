import { createFileName } from './fileName';

test.each([
  ['Hotel 2F', 'Hotel 2F.pdf'],
  ['Ванная 浴室', 'Ванная 浴室.pdf'],
  ['Room 2/3: "east" #1', 'Room 2 3 east 1.pdf'],
  ['../../notes', 'notes.pdf'],
  ['First\nsecond', 'First second.pdf'],
  ['???', 'Vanitone.pdf'],
])('names the file for %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('shortens a long title to fit 255 bytes without splitting a character', () => {
  expect(createFileName('🛁'.repeat(100), 'pdf')).toBe(`${'🛁'.repeat(60)}.pdf`);
});
