import { create } from 'zustand';

export const useOverlayStore = create(() => ({ openLayers: [] }));

/** Records a full-screen overlay at `layer`. Returns the function that removes the record. */
export const registerOverlay = layer => {
  useOverlayStore.setState(({ openLayers }) => ({
    openLayers: [...openLayers, layer],
  }));
  return () =>
    useOverlayStore.setState(({ openLayers }) => {
      const removedIndex = openLayers.indexOf(layer);
      return {
        openLayers: openLayers.filter((_, index) => index !== removedIndex),
      };
    });
};
