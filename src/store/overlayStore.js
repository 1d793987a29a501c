import { create } from 'zustand';

export const useOverlayStore = create(() => ({
  openLayers: [],
  /** The height of the mounted CallBanner without the top inset, or 0. */
  callBannerHeight: 0,
}));

export const setCallBannerHeight = callBannerHeight =>
  useOverlayStore.setState({ callBannerHeight });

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
