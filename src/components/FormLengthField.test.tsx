import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createLengthFieldSchema } from '../domain/length';
import { Button } from './Button';
import { FormLengthField } from './FormLengthField';

const schema = z.object({
  widthMm: createLengthFieldSchema({ minMm: 254, maxMm: 1016, unit: 'in' }),
});

function WidthForm({ onSave }: { onSave: (widthMm: number) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { widthMm: '' },
  });
  return (
    <>
      <FormLengthField control={control} name="widthMm" label="Width" unit="in" />
      <Button label="Save" onPress={handleSubmit(values => onSave(values.widthMm))} />
    </>
  );
}

test('submits inches typed with a fraction key as millimetres', async () => {
  const onSave = jest.fn();
  render(<WidthForm onSave={onSave} />);
  await userEvent.type(screen.getByLabelText('Width'), '22', { skipBlur: true });
  fireEvent.press(screen.getByRole('button', { name: '1/2 inch' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onSave).toHaveBeenCalledWith(572);
});

test('shows the range beside a field that was left empty', async () => {
  render(<WidthForm onSave={jest.fn()} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a length from 10" to 40".');
});
