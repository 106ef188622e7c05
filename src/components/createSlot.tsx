import {
  createContext,
  useContext,
  type ComponentType,
  type Provider,
  type ReactNode,
} from 'react';

interface Slot {
  /** Its `value` is what `Outlet` renders. */
  Provider: Provider<ReactNode>;
  Outlet: ComponentType;
}

/**
 * Passes content through memoized views, which `children` would render again on every edit.
 * Pressable, gesture, animated and SVG views are the costliest to render.
 */
export function createSlot(): Slot {
  const context = createContext<ReactNode>(null);
  function Outlet(): ReactNode {
    return useContext(context);
  }
  return { Provider: context.Provider, Outlet };
}
