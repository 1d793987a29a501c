import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { colors, radii, shadows, spacing } from '@theme';
import Button from './Button';
import IconTile from './IconTile';
import ModalFrame from './ModalFrame';
import SlideIn from './SlideIn';
import Typography from './Typography';

const ConfirmDialog = ({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}) => {
  const { t } = useTranslation();
  const { hasLargeText, isShort } = useLayout();
  const insets = useScreenInsets();
  const safePadding = {
    paddingBottom: insets.bottom + spacing.sm,
    paddingHorizontal: hasLargeText ? spacing.sm : spacing.xxl,
    paddingTop: insets.top + spacing.sm,
  };

  return (
    <ModalFrame
      isVisible={isVisible}
      onClose={onCancel}
      style={[styles.frame, safePadding]}
    >
      <SlideIn style={[styles.dialog, isShort && styles.wideDialog]}>
        <ScrollView contentContainerStyle={styles.content}>
          {icon && !isShort && !hasLargeText && (
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
          )}
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          {message ? (
            <Typography color="textMuted">{message}</Typography>
          ) : null}
        </ScrollView>
        <View style={[styles.actions, isShort && styles.inlineActions]}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
            style={isShort && styles.inlineButton}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            hasPreferredFocus
            onPress={onCancel}
            style={isShort && styles.inlineButton}
          />
        </View>
      </SlideIn>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  dialog: {
    ...shadows.floating,
    backgroundColor: colors.surface,
    borderRadius: radii.xxl,
    flexShrink: 1,
    maxWidth: 400,
    width: '100%',
  },
  wideDialog: { maxWidth: 520 },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
  },
  inlineActions: { flexDirection: 'row-reverse', paddingBottom: spacing.xxl },
  inlineButton: { flex: 1 },
});

export default ConfirmDialog;
