import { createContext, useContext } from 'react';

interface HapticFeedback {
  triggerLightImpact(): void;
}

const HapticsContext = createContext<HapticFeedback>({ triggerLightImpact: () => {} });

export const HapticsProvider = HapticsContext.Provider;

export function useHaptics(): HapticFeedback {
  return useContext(HapticsContext);
}
