import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { act, useState, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from './Button';
import { HapticsProvider } from './HapticsProvider';
import { LengthField } from './LengthField';
import { ToastProvider } from './ToastProvider';

const RANGE_MESSAGE = 'Enter a length from 400 to 3000 mm.';

function renderLengthField({
  valueMm: initialMm = 1200,
  ...props
}: Partial<ComponentProps<typeof LengthField>> = {}) {
  const changes: { valueMm: number; editId: string }[] = [];
  const haptics = { triggerLightImpact: jest.fn() };
  function ControlledField() {
    const [valueMm, setValueMm] = useState(initialMm);
    return (
      <HapticsProvider value={haptics}>
        <LengthField
          label="Length"
          valueMm={valueMm}
          minMm={400}
          maxMm={3000}
          stepMm={10}
          unit="mm"
          onChange={(nextMm, editId) => {
            changes.push({ valueMm: nextMm, editId });
            setValueMm(nextMm);
          }}
          {...props}
        />
        <Button label="Preset" onPress={() => setValueMm(600)} />
      </HapticsProvider>
    );
  }
  render(<ControlledField />, { wrapper: ToastProvider });
  return {
    haptics,
    getValues: () => changes.map(change => change.valueMm),
    countEdits: () => new Set(changes.map(change => change.editId)).size,
  };
}

function getInput() {
  return screen.getByLabelText('Length');
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function typeText(text: string) {
  fireEvent(getInput(), 'focus');
  [...text].forEach((_, index) => fireEvent.changeText(getInput(), text.slice(0, index + 1)));
}

function enterText(text: string) {
  typeText(text);
  fireEvent(getInput(), 'blur');
}

function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
    act(() => jest.advanceTimersByTime(20));
  }
}

function holdButton(name: string, durationMs: number) {
  fireEvent(getButton(name), 'longPress');
  advanceTime(durationMs);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('typing', () => {
  test('applies only values that are in range', () => {
    const field = renderLengthField();
    typeText('1500');
    expect(field.getValues()).toEqual([1500]);
  });

  test('clamps a value out of range on blur, with a message and a haptic', () => {
    const field = renderLengthField();
    enterText('9999');
    expect(getInput()).toHaveDisplayValue('3000');
    expect(screen.getByRole('alert')).toHaveTextContent(RANGE_MESSAGE);
    expect(field.haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });

  test('announces the clamping message', () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    renderLengthField();
    enterText('12');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(RANGE_MESSAGE);
  });

  test('clamps on submit', () => {
    renderLengthField();
    typeText('12');
    fireEvent(getInput(), 'submitEditing');
    expect(getInput()).toHaveDisplayValue('400');
  });

  test('clamps when the field unmounts without a blur', () => {
    const field = renderLengthField();
    typeText('9999');
    screen.unmount();
    expect(field.getValues()).toEqual([999, 3000]);
  });

  test('restores the value from before typing when the text is unreadable', () => {
    renderLengthField();
    enterText('900x');
    expect(getInput()).toHaveDisplayValue('1200');
    expect(screen.getByRole('alert')).toHaveTextContent(/not a length/);
  });

  test('gives one editId to each typing run', () => {
    const field = renderLengthField();
    enterText('9999');
    enterText('800');
    expect(field.getValues()).toEqual([999, 3000, 800]);
    expect(field.countEdits()).toBe(2);
  });

  test('a change from elsewhere replaces the typed text', () => {
    renderLengthField();
    typeText('900');
    fireEvent.press(getButton('Preset'));
    expect(getInput()).toHaveDisplayValue('600');
  });

  test('a change from elsewhere clears the message', () => {
    renderLengthField();
    enterText('9999');
    fireEvent.press(getButton('Preset'));
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('in inches', () => {
  test('focusing and leaving the field changes nothing', () => {
    const field = renderLengthField({ unit: 'in' });
    enterText('');
    expect(field.getValues()).toEqual([]);
  });

  test('retyping the displayed text keeps the stored millimetres', () => {
    const field = renderLengthField({ unit: 'in', valueMm: 1218 });
    enterText('47 15/16');
    expect(field.getValues().at(-1)).toBe(1218);
  });

  test('a fraction key completes the typed inches', () => {
    const field = renderLengthField({ unit: 'in' });
    typeText('22');
    fireEvent.press(getButton('1/2 inch'));
    expect(getInput()).toHaveDisplayValue('22 1/2');
    expect(field.getValues().at(-1)).toBe(572);
  });

  test('hides the fraction keys on blur', () => {
    renderLengthField({ unit: 'in' });
    enterText('22');
    expect(screen.queryByRole('button', { name: '1/2 inch' })).toBeNull();
  });
});

describe('stepping', () => {
  test('each tap is one step and one edit', async () => {
    const field = renderLengthField();
    await userEvent.press(getButton('Increase length'));
    await userEvent.press(getButton('Increase length'));
    expect(field.getValues()).toEqual([1210, 1220]);
    expect(field.countEdits()).toBe(2);
  });

  test('a hold repeats as one edit', () => {
    const field = renderLengthField();
    holdButton('Decrease length', 200);
    expect(field.getValues()).toEqual([1190, 1180, 1170]);
    expect(field.countEdits()).toBe(1);
  });

  test('a release ends the hold', () => {
    const field = renderLengthField();
    holdButton('Increase length', 100);
    fireEvent(getButton('Increase length'), 'pressOut');
    advanceTime(500);
    expect(field.getValues()).toEqual([1210, 1220]);
  });

  test('a hold ends at the limit with one haptic', () => {
    const field = renderLengthField({ valueMm: 2980 });
    holdButton('Increase length', 1000);
    expect(field.getValues()).toEqual([2990, 3000]);
    expect(field.haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });
});
