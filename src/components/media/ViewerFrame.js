import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RoundButton from '@components/RoundButton';
import {
  FontScaleLimit,
  IconButton,
  ToastOutlet,
  Typography,
} from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { colors, spacing } from '@theme';

/**
 * The dark frame around a photo, a video or the camera. `actions` are RoundButton props.
 * `accessory` is a control below the content, or beside the title in landscape.
 */
const ViewerFrame = ({
  title,
  subtitle,
  actions = [],
  accessory,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();

  return (
    <View
      style={[
        styles.frame,
        isLandscape && styles.landscapeFrame,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.fill}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="translucent"
            hasPreferredFocus
            onPress={onClose}
          />
          <View style={styles.fill}>
            <FontScaleLimit>
              <Typography
                role="heading"
                variant="subheading"
                color="onDark"
                numberOfLines={1}
              >
                {title}
              </Typography>
              {subtitle ? (
                <Typography
                  variant="small"
                  color="onDarkMuted"
                  numberOfLines={2}
                >
                  {subtitle}
                </Typography>
              ) : null}
            </FontScaleLimit>
          </View>
          {isLandscape && accessory}
        </View>
        {children}
        <ToastOutlet />
        {!isLandscape && accessory && (
          <View style={styles.accessory}>{accessory}</View>
        )}
      </View>
      {actions.length > 0 && (
        <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
          {actions.map(action => (
            <RoundButton key={action.label} style={styles.action} {...action} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'stretch',
    backgroundColor: colors.darkBackground,
    flex: 1,
  },
  landscapeFrame: { flexDirection: 'row' },
  fill: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  accessory: { alignItems: 'center', paddingTop: spacing.sm },
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  action: { minWidth: 80 },
  landscapeActions: { flexDirection: 'column' },
});

export default ViewerFrame;
