import {createContext, useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface Layer {
  content: ReactElement;
  /** An inactive layer keeps its state, but is neither drawn nor touchable. */
  isActive: boolean;
}

/** Adds or replaces the layer `id`; a null `layer` removes it. */
type SetLayer = (id: string, layer: Layer | null) => void;

export const OverlayContext = createContext<SetLayer | null>(null);

/**
 * Draws the overlays of its subtree above `children`, in the order they opened. They are plain
 * views because iOS cannot present sibling Modals, and a Modal would cover toasts.
 */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, Layer>>(new Map());
  const topLayer = [...layers.values()].filter(layer => layer.isActive).at(-1);

  const setLayer = useCallback<SetLayer>((id, layer) => {
    setLayers(previousLayers => {
      const nextLayers = new Map(previousLayers);
      if (layer) {
        nextLayers.set(id, layer);
      } else {
        nextLayers.delete(id);
      }
      return nextLayers;
    });
  }, []);

  // collapsable={false} keeps native views attached when aria-hidden changes.
  return (
    <OverlayContext value={setLayer}>
      <View style={styles.fill}>
        <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.fill}>
          {children}
        </View>
        {[...layers].map(([id, layer]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={layer !== topLayer}
            style={[StyleSheet.absoluteFill, !layer.isActive && styles.inactive]}>
            {layer.content}
          </View>
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  inactive: {opacity: 0, pointerEvents: 'none'},
});
