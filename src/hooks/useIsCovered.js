import { createContext, useContext } from 'react';
import { useOverlayStore } from '@store/overlayStore';

/** The stacking level of a subtree: 0 for the navigator, higher for each overlay. */
export const LayerContext = createContext(0);

/** Returns whether a full-screen overlay is open above the calling component. */
export const useIsCovered = () => {
  const layer = useContext(LayerContext);
  return useOverlayStore(state =>
    state.openLayers.some(openLayer => openLayer > layer),
  );
};
