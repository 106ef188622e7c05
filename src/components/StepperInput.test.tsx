import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { StepperInput } from './StepperInput';

afterEach(() => jest.restoreAllMocks());

test.each([
  { isFocused: true, expectedCount: 1 },
  { isFocused: false, expectedCount: 0 },
])(
  'blurs $expectedCount times when Android hides the keyboard and isFocused is $isFocused',
  ({ isFocused, expectedCount }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    render(
      <StepperInput
        label="Length"
        value="9999"
        isFocused={isFocused}
        canDecrease
        canIncrease
        onStep={jest.fn()}
        onChangeText={jest.fn()}
      />,
    );

    DeviceEventEmitter.emit('keyboardDidHide');

    expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCount);
  },
);
