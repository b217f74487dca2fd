import { createContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const OverlayContext = createContext(null);

/**
 * Draws sheets and dialogs above the app, and hides all but the top one from
 * screen readers. React Native's Modal is not used because iOS cannot present a
 * second modal, or the share sheet, while one is open or closing.
 */
const OverlayHost = ({ children }) => {
  const [overlaysById, setOverlaysById] = useState(new Map());

  const registry = useMemo(
    () => ({
      setOverlay: (id, overlay) =>
        setOverlaysById(current => new Map(current).set(id, overlay)),
      removeOverlay: removedId =>
        setOverlaysById(
          current => new Map([...current].filter(([id]) => id !== removedId)),
        ),
    }),
    [],
  );

  const topOverlay = [...overlaysById.values()].findLast(
    overlay => overlay.active,
  );

  return (
    <OverlayContext value={registry}>
      <View
        role="main"
        aria-hidden={Boolean(topOverlay)}
        collapsable={false}
        style={styles.app}
      >
        {children}
      </View>
      {[...overlaysById].map(([id, overlay]) => (
        <View
          key={id}
          aria-hidden={overlay !== topOverlay}
          collapsable={false}
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            !overlay.active && styles.inactive,
          ]}
        >
          {overlay.element}
        </View>
      ))}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  overlay: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
});

export default OverlayHost;
