import { fireEvent, render, screen } from '@testing-library/react-native';
import { Input, type InputProps } from './Input';

function renderInput(props: Partial<InputProps> = {}) {
  render(
    <Input aria-label="Price" value="1200" onChangeText={jest.fn()} selectTextOnFocus {...props} />,
  );
  return screen.getByLabelText('Price');
}

test('clears selectTextOnFocus once focused, so that Android does not select a typed digit', () => {
  const input = renderInput();
  fireEvent(input, 'focus');
  expect(input).toHaveProp('selectTextOnFocus', false);
});

test('selects the text again at the next focus', () => {
  const input = renderInput();
  fireEvent(input, 'focus');
  fireEvent(input, 'blur');
  expect(input).toHaveProp('selectTextOnFocus', true);
});

test('starts with its text selected when it takes the focus by itself', () => {
  expect(renderInput({ autoFocus: true })).toHaveProp('selection', { start: 0, end: 4 });
});

test('leaves the selection to the user once focused', () => {
  const input = renderInput({ autoFocus: true });
  fireEvent(input, 'focus');
  expect(input).not.toHaveProp('selection');
});
