import { create } from 'zustand';
import { getErrorMessage } from '@utils/errors';

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the visible toast. `tone` is a key of the theme's `tones`. */
export const showToast = (message, tone = 'success') =>
  useToastStore.setState({ toast: { message, tone } });

export const showErrorToast = error =>
  showToast(getErrorMessage(error), 'danger');

export const dismissToast = () => useToastStore.setState({ toast: null });
