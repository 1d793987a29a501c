import { useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsHidden } from '@hooks/useIsHidden';
import {
  registerToastOutlet,
  selectActiveOutletId,
  useToastStore,
} from '@store/toastStore';
import { spacing } from '@theme';
import Toast from './Toast';

/**
 * A zero-height anchor that shows the toast `offset` dp above itself.
 * Of several visible outlets, the one with the highest `priority` shows it.
 */
const ToastOutlet = ({ offset = spacing.sm, priority = 0 }) => {
  const id = useId();
  const isHidden = useIsHidden();
  const toast = useToastStore(state =>
    selectActiveOutletId(state) === id ? state.toast : null,
  );

  useLayoutEffect(
    () => (isHidden ? undefined : registerToastOutlet({ id, priority })),
    [id, isHidden, priority],
  );

  return (
    <View style={styles.anchor}>
      {toast && <Toast {...toast} style={{ bottom: offset }} />}
    </View>
  );
};

const styles = StyleSheet.create({
  anchor: { alignSelf: 'stretch', zIndex: 1 },
});

export default ToastOutlet;
