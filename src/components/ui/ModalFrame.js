import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useIsHidden } from '@hooks/useIsHidden';
import { colors } from '@theme';
import StackableModal from './StackableModal';

/**
 * The backdrop of sheets and dialogs. A native modal draws above every view, so it
 * withdraws while a call, an alert or another screen covers the one that opened it.
 */
const ModalFrame = ({ ref, isVisible, onClose, style, children }) => {
  const isHidden = useIsHidden();
  if (!isVisible || isHidden) {
    return null;
  }
  return (
    <StackableModal ref={ref} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, style]}>
        {children}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.dismissArea]}
        />
      </KeyboardAvoidingView>
    </StackableModal>
  );
};

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', backgroundColor: colors.backdrop, flex: 1 },
  dismissArea: { zIndex: -1 },
});

export default ModalFrame;
