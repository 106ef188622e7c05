import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastClearance } from './ToastProvider';

interface OverlayHost {
  setLayer(layerId: string, content: ReactNode): void;
  removeLayer(layerId: string): void;
}

const OverlayHostContext = createContext<OverlayHost | null>(null);

/**
 * Draws sheets and dialogs above the app, in the order they opened. They are plain views because
 * iOS cannot present a native modal, or the share sheet, while another modal is closing.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  useToastClearance(layers.size > 0);
  const host = useMemo<OverlayHost>(
    () => ({
      setLayer: (layerId, content) => setLayers(current => new Map(current).set(layerId, content)),
      removeLayer: layerId =>
        setLayers(current => new Map([...current].filter(([id]) => id !== layerId))),
    }),
    [],
  );
  return (
    <OverlayHostContext value={host}>
      <View collapsable={false} aria-hidden={layers.size > 0} style={styles.app}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          style={styles.layer}
        >
          {content}
        </View>
      ))}
    </OverlayHostContext>
  );
}

/** Renders its children in the `OverlayProvider`, where they see only the contexts above that. */
export function OverlayPortal({ children }: { children: ReactNode }): null {
  const host = useContext(OverlayHostContext);
  if (!host) {
    throw new Error('OverlayPortal requires an OverlayProvider ancestor');
  }
  const layerId = useId();
  useLayoutEffect(() => host.setLayer(layerId, children), [host, layerId, children]);
  useLayoutEffect(() => () => host.removeLayer(layerId), [host, layerId]);
  return null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
