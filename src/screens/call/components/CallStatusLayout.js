import { ScrollView, StyleSheet, View } from 'react-native';
import { FontScaleLimit, FullScreenOverlay } from '@components/ui';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { maxWidths, spacing } from '@theme';

/**
 * A call screen without video: `picture`, the text in `children`, then `actions`, which stay
 * in view while the rest scrolls. At the top right, `waitingBadge` takes space and `selfView` floats.
 */
const CallStatusLayout = ({
  gradient,
  onBack,
  picture,
  hasLargePicture = false,
  actions,
  waitingBadge,
  selfView,
  children,
}) => {
  const { padding, isCompact, isLandscape } = usePatientLayout();
  const isSideBySide = isLandscape && (isCompact || hasLargePicture);

  return (
    <FullScreenOverlay gradient={gradient} onBack={onBack}>
      <View style={[styles.frame, padding]}>
        <View style={[styles.frame, isLandscape && styles.landscapeBody]}>
          {waitingBadge && <View style={styles.badge}>{waitingBadge}</View>}
          <ScrollView
            focusable={false}
            style={styles.scrollArea}
            contentContainerStyle={[styles.content, isSideBySide && styles.row]}
          >
            {isSideBySide ? (
              <View style={styles.pictureColumn}>{picture}</View>
            ) : (
              picture
            )}
            <View style={[styles.texts, isSideBySide && styles.shrinkable]}>
              {children}
            </View>
          </ScrollView>
          {!waitingBadge && selfView && (
            <View style={styles.selfView}>{selfView}</View>
          )}
        </View>
        {actions && (
          <View
            style={[styles.actions, !isLandscape && styles.portraitActions]}
          >
            <FontScaleLimit>{actions}</FontScaleLimit>
          </View>
        )}
      </View>
    </FullScreenOverlay>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.md },
  landscapeBody: { flexDirection: 'row-reverse' },
  badge: { alignItems: 'flex-end' },
  scrollArea: { flex: 1 },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', gap: spacing.xxl },
  pictureColumn: {
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  texts: { alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
  selfView: { position: 'absolute', right: 0, top: 0 },
  actions: {
    alignSelf: 'center',
    gap: spacing.md,
    maxWidth: maxWidths.content,
    width: '100%',
  },
  portraitActions: { maxWidth: maxWidths.form, paddingBottom: spacing.lg },
});

export default CallStatusLayout;
