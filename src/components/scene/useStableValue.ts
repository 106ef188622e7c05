import { replaceEqualDeep } from '@tanstack/react-query';
import { useLayoutEffect, useRef } from 'react';

/** Returns `value`, in which each part that equals the last committed value's keeps its identity. */
export function useStableValue<Value>(value: Value): Value {
  const committedValue = useRef(value);
  const stableValue = replaceEqualDeep(committedValue.current, value);
  useLayoutEffect(() => {
    committedValue.current = stableValue;
  });
  return stableValue;
}
