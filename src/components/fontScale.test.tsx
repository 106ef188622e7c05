import { render, screen } from '@testing-library/react-native';
import { PinnedTextLimit } from './fontScale';
import { Text } from './Text';

test('lets text grow to 200%', () => {
  render(<Text>Length</Text>);

  expect(screen.getByText('Length')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('lets text in a pinned bar grow to 140%', () => {
  render(<Text>Length</Text>, { wrapper: PinnedTextLimit });

  expect(screen.getByText('Length')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
