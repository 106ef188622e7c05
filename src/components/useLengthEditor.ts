import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
  formatLength,
  formatLengthNumber,
  readLengthInput,
  stepLength,
  type LengthLimits,
} from '../domain/length';
import { useHaptics } from './HapticsProvider';
import type { StepHandler } from './StepButton';
import { useToast } from './ToastProvider';
import { useStableCallback } from './useStableCallback';

const MIN_READING_TIME_MS = 1500;

export interface LengthEditorOptions extends LengthLimits {
  label: string;
  valueMm: number;
  stepMm: number;
  /** All changes of one hold or one typing run share an `editId`, so they undo as one step. */
  onChange: (valueMm: number, editId: string) => void;
}

interface LengthEditor {
  text: string;
  /** Why the last typed text was clamped or discarded. */
  correctionMessage: string | undefined;
  changeText: (text: string) => void;
  commitText: () => void;
  applyStep: StepHandler;
}

interface TypingRun {
  editId: string;
  text: string;
  initialMm: number;
  appliedMm: number;
}

let editCount = 0;

function createEditId(): string {
  editCount += 1;
  return `length-edit-${editCount}`;
}

export function useLengthEditor({
  label,
  valueMm,
  stepMm,
  onChange,
  ...limits
}: LengthEditorOptions): LengthEditor {
  const haptics = useHaptics();
  const { showToast } = useToast();
  const lastCorrection = useRef<{ summary: string; timeMs: number }>(null);
  const [typingRun, setTypingRun] = useState<TypingRun | null>(null);
  const [correction, setCorrection] = useState<{ message: string; valueMm: number } | null>(null);
  const stepEditId = useRef('');

  function applyValue(nextMm: number, editId: string): void {
    if (nextMm !== valueMm) {
      onChange(nextMm, editId);
    }
  }

  /** Inches are rounded for display, so reading unchanged text back could alter the length. */
  function readText(text: string, initialMm: number): ReturnType<typeof readLengthInput> {
    return text.trim() === formatLengthNumber(initialMm, limits.unit)
      ? { status: 'valid', valueMm: initialMm }
      : readLengthInput(text, limits);
  }

  function changeText(text: string): void {
    const { editId, initialMm } = typingRun ?? { editId: createEditId(), initialMm: valueMm };
    const reading = readText(text, initialMm);
    const appliedMm = reading.status === 'valid' ? reading.valueMm : valueMm;
    setTypingRun({ editId, text, initialMm, appliedMm });
    setCorrection(null);
    applyValue(appliedMm, editId);
  }

  const commitText = useStableCallback(() => {
    if (!typingRun) {
      return;
    }
    setTypingRun(null);
    const reading = readText(typingRun.text, typingRun.initialMm);
    if (reading.status !== 'valid') {
      const correctedMm = reading.status === 'clamped' ? reading.valueMm : typingRun.initialMm;
      setCorrection({ message: reading.message, valueMm: correctedMm });
      lastCorrection.current = {
        summary: `${label} is now ${formatLength(correctedMm, limits.unit)}. ${reading.message}`,
        timeMs: Date.now(),
      };
      haptics.triggerLightImpact();
      applyValue(correctedMm, typingRun.editId);
    }
  });

  const applyStep = useStableCallback<Parameters<StepHandler>, void>(
    ({ direction, stepCount, repeatIndex }) => {
      if (repeatIndex === 0) {
        stepEditId.current = createEditId();
      }
      const nextMm = stepLength(valueMm, direction, stepMm * stepCount, limits);
      if (nextMm === limits.minMm || nextMm === limits.maxMm) {
        haptics.triggerLightImpact();
      }
      setTypingRun(null);
      applyValue(nextMm, stepEditId.current);
    },
  );

  // A change from elsewhere, such as undo or a preset, replaces the typed text and its message.
  const discardStaleState = useStableCallback((currentMm: number) => {
    if (typingRun && typingRun.appliedMm !== currentMm) {
      setTypingRun(null);
    }
    if (correction && correction.valueMm !== currentMm) {
      setCorrection(null);
    }
  });
  useEffect(() => discardStaleState(valueMm), [discardStaleState, valueMm]);

  // The system may end a backgrounded app, which would leave 999 stored where 9999 was typed.
  const revertInvalidText = useStableCallback(() => {
    if (typingRun && readText(typingRun.text, typingRun.initialMm).status !== 'valid') {
      setTypingRun({ ...typingRun, appliedMm: typingRun.initialMm });
      applyValue(typingRun.initialMm, typingRun.editId);
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', revertInvalidText);
    return () => subscription.remove();
  }, [revertInvalidText]);

  // Unmounting fires no blur, and would leave 999 applied where 9999 was typed. That, or a covering
  // screen, also hides the inline message, so a toast repeats one that the user had no time to read.
  const commitOnHide = useStableCallback(() => {
    commitText();
    const { current } = lastCorrection;
    if (current && Date.now() - current.timeMs < MIN_READING_TIME_MS) {
      showToast(current.summary);
    }
    lastCorrection.current = null;
  });
  // A layout effect's cleanup runs before the passive one in which the screen closes its session.
  useLayoutEffect(() => commitOnHide, [commitOnHide]);
  // A field in an overlay has no navigation context.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', commitOnHide), [navigation, commitOnHide]);

  return {
    text: typingRun?.text ?? formatLengthNumber(valueMm, limits.unit),
    correctionMessage: correction?.message,
    changeText,
    commitText,
    applyStep,
  };
}
