import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useDragToDismiss } from '@hooks/useDragToDismiss';
import { useLayout } from '@hooks/useLayout';
import { useSpringValue } from '@hooks/useSpringValue';
import { dismissToast } from '@store/toastStore';
import { colors, maxWidths, radii, spacing } from '@theme';
import { getDiscardDialogProps } from '@utils/forms';
import ConfirmDialog from './ConfirmDialog';
import FontScaleLimit from './FontScaleLimit';
import IconButton from './IconButton';
import ModalFrame from './ModalFrame';
import NameText from './NameText';
import ToastOutlet from './ToastOutlet';
import Typography from './Typography';

const ENTRY_OFFSET = 240;
const TITLE_PROPS = { role: 'heading', variant: 'heading', numberOfLines: 3 };

/** Rises on mount, and can be dragged down by its header. */
const Panel = ({ header, onDismiss, children }) => {
  const entryOffset = useSpringValue(0, ENTRY_OFFSET);
  const drag = useDragToDismiss(onDismiss);
  const transform = [{ translateY: entryOffset }, { translateY: drag.offset }];

  return (
    <Animated.View style={[styles.sheet, { transform }]}>
      <View {...drag.handleProps}>
        <View style={styles.handle} />
        {header}
      </View>
      {children}
    </Animated.View>
  );
};

const OpenSheet = ({
  ref,
  onClose,
  title,
  name,
  subtitle,
  leading,
  footer,
  isDirty = false,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const { hasLargeText, isShort } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);

  // An earlier toast would otherwise move into the sheet and cover its content.
  useEffect(() => {
    dismissToast();
  }, []);

  const requestClose = () => (isDirty ? setIsConfirming(true) : onClose());
  const discardChanges = () => {
    setIsConfirming(false);
    onClose();
  };

  const edgeSpacing = isShort ? spacing.sm : spacing.lg;
  const paddingBottom = insets.bottom + edgeSpacing;
  const lastSection = [styles.section, { paddingBottom }];
  // A large subtitle scrolls with the content, because the header would otherwise fill the sheet.
  const subtitleText = subtitle ? (
    <Typography variant="small" color="textMuted">
      {subtitle}
    </Typography>
  ) : null;
  const header = (
    <View style={styles.header}>
      {!hasLargeText && leading}
      <View style={styles.titles}>
        <FontScaleLimit>
          {name ? (
            <NameText name={name} {...TITLE_PROPS} />
          ) : (
            <Typography {...TITLE_PROPS}>{title}</Typography>
          )}
        </FontScaleLimit>
        {!hasLargeText && subtitleText}
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        variant="muted"
        onPress={requestClose}
      />
    </View>
  );

  return (
    <ModalFrame
      ref={ref}
      isVisible
      onClose={requestClose}
      style={[styles.frame, { paddingTop: insets.top + edgeSpacing }]}
    >
      <Panel header={header} onDismiss={requestClose}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={footer ? styles.section : lastSection}
        >
          {hasLargeText && subtitleText}
          {children}
        </ScrollView>
        <ToastOutlet offset={footer ? 0 : paddingBottom} priority={1} />
        {footer && <View style={lastSection}>{footer}</View>}
      </Panel>
      <ConfirmDialog
        {...getDiscardDialogProps()}
        isVisible={isConfirming}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirming(false)}
      />
    </ModalFrame>
  );
};

/** `name` replaces `title` in a person's sheet. With `isDirty`, the sheet asks before it closes over typed text. */
const BottomSheet = ({ isVisible, ...sheetProps }) =>
  isVisible ? <OpenSheet {...sheetProps} /> : null;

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
    paddingLeft: spacing.lg,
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
