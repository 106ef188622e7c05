import { createSearchMatcher, createSearchText } from './search';

const SEARCH_TEXT = createSearchText(['Crème Brûlée', 'AC-101', 'Møller']);

test.each(['', 'CREME', 'brûlée crème', 'ac101', 'AC 101', 'ac–101 creme', 'moller'])(
  'matches %j',
  query => {
    expect(createSearchMatcher(query)(SEARCH_TEXT)).toBe(true);
  },
);

test.each(['creme white', 'ac102', 'bruleeac', '.*'])('does not match %j', query => {
  expect(createSearchMatcher(query)(SEARCH_TEXT)).toBe(false);
});

test('matches text in other scripts', () => {
  expect(createSearchMatcher('酒店 ОТЕЛЬ')(createSearchText(['Отель 北京酒店']))).toBe(true);
});
