import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import RoundButton from '@components/RoundButton';
import { ConfirmDialog, FontScaleLimit, Typography } from '@components/ui';
import { useBackHandler } from '@hooks/useBackHandler';
import { useControllers } from '@hooks/useControllers';
import { useLayout } from '@hooks/useLayout';
import { colors, spacing } from '@theme';
import AnnotationCanvas from './AnnotationCanvas';
import { getDiscardSnapshotProps } from './discardDialog';
import SaveSnapshotSheet from './SaveSnapshotSheet';
import StrokeLegend from './StrokeLegend';
import { useUndoStroke } from './useUndoStroke';

const StaffAnnotation = ({ snapshot, video, hangUpButton }) => {
  const { t } = useTranslation();
  const { closeSnapshot } = useControllers().snapshot;
  const { isLandscape } = useLayout();
  const undoProps = useUndoStroke(snapshot);
  const canvasRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const requestClose = () =>
    snapshot.strokes.length > 0 ? setIsConfirming(true) : closeSnapshot();
  useBackHandler(true, requestClose);

  return (
    <SafeAreaView style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <View style={[styles.header, isLandscape && styles.landscapeHeader]}>
        <View style={styles.video}>{video}</View>
        <FontScaleLimit>
          <View style={styles.titles}>
            <Typography role="heading" variant="heading" color="onDark">
              {t('media.snapshot.title')}
            </Typography>
            <Typography variant="small" color="onDarkMuted">
              {t('media.snapshot.hint')}
            </Typography>
            <StrokeLegend strokeColors={snapshot.strokeColors} />
          </View>
        </FontScaleLimit>
      </View>
      <AnnotationCanvas
        ref={canvasRef}
        snapshot={snapshot}
        onLoad={() => setIsLoaded(true)}
      />
      <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
        <RoundButton
          icon="undo"
          label={t('media.snapshot.undo')}
          {...undoProps}
        />
        <RoundButton
          icon="tray-arrow-down"
          label={t('common.save')}
          variant="accent"
          disabled={!isLoaded}
          hasPreferredFocus
          onPress={() => setIsSaving(true)}
        />
        <RoundButton
          icon="close"
          label={t('common.close')}
          onPress={requestClose}
        />
        {hangUpButton}
      </View>
      {isSaving && (
        <SaveSnapshotSheet
          snapshot={snapshot}
          canvasRef={canvasRef}
          onSaved={closeSnapshot}
          onClose={() => setIsSaving(false)}
        />
      )}
      <ConfirmDialog
        {...getDiscardSnapshotProps()}
        isVisible={isConfirming}
        onConfirm={closeSnapshot}
        onCancel={() => setIsConfirming(false)}
      />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.darkBackground, flex: 1 },
  landscapePanel: { flexDirection: 'row' },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  landscapeHeader: {
    alignItems: 'flex-start',
    flexDirection: 'column',
    width: 210,
  },
  video: {
    backgroundColor: colors.darkSurface,
    borderColor: colors.onDark,
    borderWidth: 2,
    height: 104,
    overflow: 'hidden',
    width: 84,
  },
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.lg,
  },
  landscapeActions: {
    flexDirection: 'column',
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
});

export default StaffAnnotation;
