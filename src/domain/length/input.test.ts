import { createLengthFieldSchema, readLengthInput, replaceInchFraction, stepLength } from '.';

const LENGTH_LIMITS = { minMm: 400, maxMm: 3000, unit: 'mm' } as const;
const INCH_THICKNESS_LIMITS = { minMm: 12, maxMm: 40, unit: 'in' } as const;

test('reads a thickness of 1/2" as the 12 mm sheet', () => {
  expect(readLengthInput('1/2', INCH_THICKNESS_LIMITS)).toEqual({ status: 'valid', valueMm: 12 });
});

test('states the range in inches when it clamps a length typed in inches', () => {
  expect(readLengthInput('2', INCH_THICKNESS_LIMITS)).toEqual({
    status: 'clamped',
    valueMm: 40,
    message: 'Enter a length from 1/2" to 1 9/16".',
  });
});

test.each([
  [1200, 1, 'mm', 1210],
  [1219, 1, 'mm', 1220],
  [1219, -1, 'mm', 1210],
  [2995, 1, 'mm', 3000],
  [1219, 1, 'in', 1232],
  [1200, 1, 'in', 1207],
  [406, -1, 'in', 400],
] as const)(
  'steps %d mm in direction %d on the %s grid to %d mm',
  (valueMm, direction, unit, expectedMm) => {
    expect(stepLength(valueMm, direction, 10, { ...LENGTH_LIMITS, unit })).toBe(expectedMm);
  },
);

test('steps down from 5/8" to the 12 mm sheet', () => {
  expect(stepLength(16, -1, 1, INCH_THICKNESS_LIMITS)).toBe(12);
});

test.each([
  ['22', '22 1/4'],
  ['22 1/2', '22 1/4'],
  ['22.5', '22 1/4'],
  ['11/16', '1/4'],
  ['', '1/4'],
])('a 1/4 key turns %j into %j', (text, expectedText) => {
  expect(replaceInchFraction(text, '1/4')).toBe(expectedText);
});

test('a form field gives whole millimetres', () => {
  expect(createLengthFieldSchema(LENGTH_LIMITS).parse('48"')).toBe(1219);
});

test.each(['', '9999'])('a form field refuses %j with its range', text => {
  const { error } = createLengthFieldSchema(LENGTH_LIMITS).safeParse(text);
  expect(error?.issues[0].message).toBe('Enter a length from 400 to 3000 mm.');
});
