import { createContext, useContext, useEffect } from 'react';
import { registerOverlay, useOverlayStore } from '@store/overlayStore';

/** The stacking level of a subtree: 0 for the navigator, higher for each overlay. */
export const LayerContext = createContext(0);

/** Returns whether a full-screen overlay is open above the calling component. */
export const useIsCovered = () => {
  const layer = useContext(LayerContext);
  return useOverlayStore(state =>
    state.openLayers.some(openLayer => openLayer > layer),
  );
};

/** Marks the layers below the calling component as covered while it is mounted. */
export const useOverlayRegistration = () => {
  const layer = useContext(LayerContext);
  useEffect(() => registerOverlay(layer), [layer]);
};
