import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { FontScaleLimitContext } from '@components/ui/FontScaleLimit';
import { useAdapters } from '@hooks/useAdapters';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { colors, radii, sizes, spacing } from '@theme';
import AnnotationCanvas from './AnnotationCanvas';
import { useUndoStroke } from './useUndoStroke';

// Beside Undo, a larger caption wraps on a 360 dp phone.
const MAX_HANG_UP_FONT_SCALE = 1.15;

const PatientAnnotation = ({ snapshot, video, hangUpButton }) => {
  const { t } = useTranslation();
  const { isTv } = useAdapters().deviceInfo;
  const { isCompact, isLandscape, padding } = usePatientLayout();
  const undoProps = useUndoStroke(snapshot);
  const hasLargeVideo = isLandscape && !isCompact;

  const header = (
    <View style={[styles.header, !hasLargeVideo && styles.row]}>
      <View style={[styles.video, !hasLargeVideo && styles.smallVideo]}>
        {video}
      </View>
      <Typography variant="patientLabel" color="onDark" style={styles.hint}>
        {isTv ? t('media.snapshot.tvHint') : t('media.snapshot.patientHint')}
      </Typography>
    </View>
  );
  const buttons = (
    <View style={styles.row}>
      {!isTv && (
        <Touchable
          accessibilityLabel={t('media.snapshot.undo')}
          style={styles.undo}
          {...undoProps}
        >
          <Icon name="undo" size={32} color="onDark" />
          <Typography variant="patientLabel" color="onDark">
            {t('media.snapshot.undo')}
          </Typography>
        </Touchable>
      )}
      <View style={styles.hangUp}>
        <FontScaleLimitContext value={MAX_HANG_UP_FONT_SCALE}>
          {hangUpButton}
        </FontScaleLimitContext>
      </View>
    </View>
  );

  return (
    <View style={[styles.panel, isLandscape && styles.landscapePanel, padding]}>
      {!isLandscape && header}
      <AnnotationCanvas snapshot={snapshot} />
      <View style={isLandscape && styles.sidebar}>
        {isLandscape && header}
        {buttons}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.darkBackground, flex: 1, gap: spacing.lg },
  landscapePanel: { flexDirection: 'row', gap: spacing.xxl },
  sidebar: { justifyContent: 'space-between', width: 310 },
  header: { gap: spacing.lg },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  video: {
    aspectRatio: 4 / 3,
    backgroundColor: colors.darkSurface,
    borderColor: colors.onDark,
    borderWidth: 2,
    overflow: 'hidden',
  },
  smallVideo: { aspectRatio: 1, width: 104 },
  hint: { flexShrink: 1 },
  undo: {
    alignItems: 'center',
    backgroundColor: colors.darkControl,
    borderRadius: radii.xxl,
    justifyContent: 'center',
    minHeight: sizes.patientTouchTarget,
    minWidth: sizes.patientTouchTarget,
  },
  hangUp: { flex: 1 },
});

export default PatientAnnotation;
