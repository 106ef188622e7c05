import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { QuantityStepper } from './QuantityStepper';

function ControlledStepper({ initialValue = 5 }) {
  const [value, setValue] = useState(initialValue);
  return <QuantityStepper label="Quantity" value={value} min={1} max={999} onChange={setValue} />;
}

function enterText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Quantity'), text);
  fireEvent(screen.getByLabelText('Quantity'), 'blur');
}

test('accepts a typed quantity in range', () => {
  render(<ControlledStepper />);
  enterText('40');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');
});

test.each([
  ['1000', '999'],
  ['0', '1'],
  ['2.5', '5'],
  ['', '5'],
])('corrects %j to %s with a message', (text, expectedText) => {
  render(<ControlledStepper />);
  enterText(text);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expectedText);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 999.');
});

test('steps by one', () => {
  render(<ControlledStepper />);
  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6');
});

test('cannot step below the minimum', () => {
  render(<ControlledStepper initialValue={1} />);
  expect(screen.getByRole('button', { name: 'Decrease quantity' })).toBeDisabled();
});

test('a change from elsewhere replaces the typed text', () => {
  const props = { label: 'Quantity', min: 1, max: 365, onChange: jest.fn() };
  render(<QuantityStepper {...props} value={30} />);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '');
  screen.rerender(<QuantityStepper {...props} value={60} />);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('60');
});
