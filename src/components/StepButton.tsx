import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef } from 'react';
import { Icon } from './Icon';
import { createThemedStyles, radii, sizes } from './theme';
import { Touchable } from './Touchable';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;
const FAST_REPEAT_INDEX = 12;
const FAST_STEP_COUNT = 5;
/** In a narrow field the button shrinks by this width on each side, and keeps its touch target. */
const HIT_SLOP = 6;

/** `repeatIndex` is 0 for a tap and for the first step of a hold. */
export type StepHandler = (step: {
  direction: 1 | -1;
  stepCount: number;
  repeatIndex: number;
}) => void;

interface StepButtonProps {
  direction: 1 | -1;
  fieldLabel: string;
  disabled: boolean;
  /** Needs a stable identity, because a hold keeps calling the function that it started with. */
  onStep: StepHandler;
}

/** Steps once for a tap, and repeats, faster after a second, while it is held. */
export const StepButton = memo(function RepeatingStepButton({
  direction,
  fieldLabel,
  disabled,
  onStep,
}: StepButtonProps) {
  const styles = useStyles();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function repeatStep(repeatIndex: number): void {
    timerRef.current = setTimeout(() => repeatStep(repeatIndex + 1), REPEAT_INTERVAL_MS);
    onStep({
      direction,
      repeatIndex,
      stepCount: repeatIndex < FAST_REPEAT_INDEX ? 1 : FAST_STEP_COUNT,
    });
  }

  // A button that is disabled or unmounted during a hold may never report the release.
  useEffect(() => () => clearTimeout(timerRef.current), [disabled]);

  return (
    <Touchable
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${fieldLabel.toLowerCase()}`}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      hitSlop={HIT_SLOP}
      onPress={() => onStep({ direction, stepCount: 1, repeatIndex: 0 })}
      onLongPress={() => repeatStep(0)}
      onPressOut={() => clearTimeout(timerRef.current)}
      style={styles.button}
      pressedStyle={styles.pressedButton}
    >
      <Icon icon={direction > 0 ? Plus : Minus} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    minWidth: sizes.touchTarget - 2 * HIT_SLOP,
    // Shrinks to its minimum before the number beside it does.
    flexShrink: 100,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  pressedButton: { backgroundColor: colors.border },
}));
