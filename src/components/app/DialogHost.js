import { resolveConfirmation, useDialogStore } from '@store/dialogStore';
import { ConfirmDialog } from '../ui';

/** Shows the dialog that `requestConfirmation` asked for. */
const DialogHost = () => {
  const request = useDialogStore(state => state.request);
  return (
    request && (
      <ConfirmDialog
        {...request.dialogProps}
        isVisible
        onConfirm={() => resolveConfirmation(true)}
        onCancel={() => resolveConfirmation(false)}
      />
    )
  );
};

export default DialogHost;
