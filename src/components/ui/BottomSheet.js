import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, maxWidths, radii, spacing } from '@theme';
import { getDiscardDialogProps } from '@utils/forms';
import ConfirmDialog from './ConfirmDialog';
import IconButton from './IconButton';
import ModalFrame from './ModalFrame';
import SlideIn from './SlideIn';
import Typography from './Typography';

/** With `isDirty`, the sheet asks before it closes over typed text. */
const BottomSheet = ({
  isVisible,
  onClose,
  title,
  subtitle,
  leading,
  footer,
  isDirty = false,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);

  const requestClose = () => (isDirty ? setIsConfirming(true) : onClose());
  const discardChanges = () => {
    setIsConfirming(false);
    onClose();
  };

  return (
    <ModalFrame
      isVisible={isVisible}
      onClose={requestClose}
      style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}
    >
      <SlideIn
        offset={240}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          {leading}
          <View style={styles.titles}>
            <Typography role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Typography>
            {subtitle ? (
              <Typography variant="small" color="textMuted">
                {subtitle}
              </Typography>
            ) : null}
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="muted"
            onPress={requestClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.section}>{footer}</View>}
      </SlideIn>
      <ConfirmDialog
        {...getDiscardDialogProps()}
        isVisible={isConfirming}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirming(false)}
      />
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    flexShrink: 1,
    maxWidth: maxWidths.form,
    width: '100%',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.inputBorder,
    borderRadius: radii.pill,
    height: 4,
    marginTop: spacing.sm,
    opacity: 0.4,
    width: 40,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

export default BottomSheet;
