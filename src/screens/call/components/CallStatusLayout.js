import { ScrollView, StyleSheet, View } from 'react-native';
import { FontScaleLimit, FullScreenOverlay } from '@components/ui';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { maxWidths, spacing } from '@theme';

/**
 * A call screen without video: `picture`, the text in `children`, then `actions`, which stay
 * in view while the rest scrolls. `corner` floats at the top right.
 */
const CallStatusLayout = ({
  gradient,
  onBack,
  picture,
  actions,
  corner,
  children,
}) => {
  const { padding, isCompact, isLandscape } = usePatientLayout();
  const isSideBySide = isCompact && isLandscape;

  return (
    <FullScreenOverlay gradient={gradient} onBack={onBack}>
      <View style={[styles.frame, padding]}>
        <ScrollView
          focusable={false}
          contentContainerStyle={[styles.content, isSideBySide && styles.row]}
        >
          <View style={styles.picture}>{picture}</View>
          <View style={[styles.texts, isSideBySide && styles.shrinkable]}>
            {children}
          </View>
        </ScrollView>
        {actions && (
          <View
            style={[styles.actions, !isLandscape && styles.portraitActions]}
          >
            <FontScaleLimit>{actions}</FontScaleLimit>
          </View>
        )}
      </View>
      <View
        style={[
          styles.corner,
          { right: padding.paddingRight, top: padding.paddingTop },
        ]}
      >
        {corner}
      </View>
    </FullScreenOverlay>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.md },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', gap: spacing.xxl },
  picture: { alignItems: 'center', gap: spacing.lg },
  texts: { alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
  actions: {
    alignSelf: 'center',
    gap: spacing.md,
    maxWidth: maxWidths.content,
    width: '100%',
  },
  portraitActions: { maxWidth: maxWidths.form, paddingBottom: spacing.lg },
  corner: { alignItems: 'flex-end', gap: spacing.sm, position: 'absolute' },
});

export default CallStatusLayout;
