import { emailAddressSchema, optionalEmailAddressSchema } from './emailAddress';

test.each([
  'ann@example.com',
  "o'neil+hotel@mail.example.co.uk",
  'R&D_1@A-B.EXAMPLE',
  'ann@xn--80ak6aa92e.xn--p1ai',
  `${'a'.repeat(64)}@example.com`,
])('accepts %s', address => {
  expect(emailAddressSchema.parse(address)).toBe(address);
});

test.each([
  ['spaces', '  ann@example.com \n'],
  ['non-breaking spaces', '\u00a0ann@example.com\u00a0'],
  ['invisible marks', '\u202aann@example.com\u202c\u200b'],
])('removes %s around an address', (_name, text) => {
  expect(emailAddressSchema.parse(text)).toBe('ann@example.com');
});

test.each([
  [' ', 'Enter an email address.'],
  ['ann.example.com', 'needs an @'],
  ['ann@example.com, bob@example.com', 'one address'],
  ['Ann <ann@example.com>', 'without a name'],
  ['ann lee@example.com', 'Remove the space'],
  ['ann@example,com', 'cannot contain “,”'],
  ['zoë@example.com', 'cannot contain “ë”'],
  ['@example.com', 'before the @'],
  ['ann..lee@example.com', 'before the @'],
  ['ann.@example.com', 'before the @'],
  ['ann@example', 'after the @'],
  ['ann@example.c', 'after the @'],
  ['ann@example.com.', 'after the @'],
  ['ann@-example.com', 'after the @'],
  [`${'a'.repeat(65)}@example.com`, 'too long'],
  [`ann@${'example.'.repeat(31)}com`, 'too long'],
])('names what is wrong with "%s"', (text, expectedMessage) => {
  expect(emailAddressSchema.safeParse(text).error?.issues[0]?.message).toContain(expectedMessage);
});

test('accepts a blank optional address', () => {
  expect(optionalEmailAddressSchema.parse('  ')).toBe('');
});

test('refuses a malformed optional address', () => {
  expect(optionalEmailAddressSchema.safeParse('ann@').success).toBe(false);
});
