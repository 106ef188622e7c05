import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Amount } from './Amount';

test.each([
  ['$4,200.00', 26],
  ['IDR 4,669,094,813.80', 13],
])('sets %s at %d pt where 10 characters fit', (text, expectedFontSize) => {
  render(
    <Amount variant="total" fittingLength={10}>
      {text}
    </Amount>,
  );

  expect(screen.getByText(text)).toHaveStyle({ fontSize: expectedFontSize });
});

test('has no fixed line height, which iOS could fail to fit at any font size', () => {
  render(
    <Amount variant="total" fittingLength={10}>
      $4,200.00
    </Amount>,
  );

  expect(StyleSheet.flatten(screen.getByText('$4,200.00').props.style).lineHeight).toBeUndefined();
});
