import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useIsCovered } from '@hooks/useIsCovered';
import { colors } from '@theme';
import StackableModal from './StackableModal';

/**
 * The backdrop of sheets and dialogs. A native modal draws above every view, so it
 * withdraws while a call or an alert covers the screen that opened it.
 */
const ModalFrame = ({ isVisible, onClose, style, children }) => {
  const isCovered = useIsCovered();
  if (!isVisible || isCovered) {
    return null;
  }
  return (
    <StackableModal onClose={onClose}>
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
