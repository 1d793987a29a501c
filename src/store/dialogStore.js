import { create } from 'zustand';

export const useDialogStore = create(() => ({ request: null }));

export const resolveConfirmation = isConfirmed => {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
};

/** Shows a ConfirmDialog with `dialogProps` and resolves to the user's choice. */
export const requestConfirmation = dialogProps => {
  resolveConfirmation(false);
  return new Promise(resolve =>
    useDialogStore.setState({ request: { dialogProps, resolve } }),
  );
};
