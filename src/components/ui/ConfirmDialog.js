import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  return (
    <ModalFrame isVisible={isVisible} onClose={onCancel} style={styles.frame}>
      <SlideIn style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {icon && (
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
          )}
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          {message ? (
            <Typography color="textMuted">{message}</Typography>
          ) : null}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            hasPreferredFocus
            onPress={onCancel}
          />
        </View>
      </SlideIn>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', paddingHorizontal: spacing.xxl },
  dialog: {
    ...shadows.floating,
    backgroundColor: colors.surface,
    borderRadius: radii.xxl,
    maxHeight: '92%',
    maxWidth: 400,
    width: '100%',
  },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
  },
});

export default ConfirmDialog;
