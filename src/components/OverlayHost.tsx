import {createContext, useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Adds or replaces the layer `id`; a null `content` removes it. */
type SetLayer = (id: string, content: ReactElement | null) => void;

export const OverlayContext = createContext<SetLayer | null>(null);

/**
 * Draws the overlays of its subtree above `children`, in the order they opened. They are plain
 * views because iOS cannot present sibling Modals, and a Modal would cover toasts.
 */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactElement>>(new Map());

  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers(previousLayers => {
      const nextLayers = new Map(previousLayers);
      if (content) {
        nextLayers.set(id, content);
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
        <View collapsable={false} aria-hidden={layers.size > 0} style={styles.fill}>
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < layers.size - 1}
            style={StyleSheet.absoluteFill}>
            {content}
          </View>
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
});
