import { create } from 'zustand';
import { getErrorMessage } from '@utils/errors';

export const useToastStore = create(() => ({ toast: null, outlets: [] }));

/** Replaces the visible toast. `tone` is a key of the theme's `tones`. */
export const showToast = (message, tone = 'success') =>
  useToastStore.setState({ toast: { message, tone } });

export const showErrorToast = error =>
  showToast(getErrorMessage(error), 'danger');

export const dismissToast = () => useToastStore.setState({ toast: null });

/** Records a visible ToastOutlet, `{ id, priority }`. Returns the function that removes the record. */
export const registerToastOutlet = outlet => {
  useToastStore.setState(({ outlets }) => ({
    outlets: [...outlets, outlet],
  }));
  return () =>
    useToastStore.setState(({ outlets }) => ({
      outlets: outlets.filter(other => other !== outlet),
    }));
};

/** Returns the id of the newest outlet of the highest priority, or undefined if there is none. */
export const selectActiveOutletId = ({ outlets }) => {
  const maxPriority = Math.max(...outlets.map(({ priority }) => priority));
  return outlets.findLast(({ priority }) => priority === maxPriority)?.id;
};
