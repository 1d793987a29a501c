import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '@store/dialogStore';
import { getDiscardDialogProps } from '@utils/forms';

/**
 * Asks before the screen closes while `isDirty`. Returns `allowLeave`, to call
 * after a successful save and before navigating away.
 */
export const useDiscardGuard = (
  isDirty,
  getDialogProps = getDiscardDialogProps,
) => {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (
      isLeaveAllowed.current ||
      (await requestConfirmation(getDialogProps()))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeaveAllowed.current = true;
  };
};
