import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import OverlayLabel from '@components/OverlayLabel';
import { FullScreenOverlay } from '@components/ui';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useOpenSnapshot } from '@hooks/useOpenSnapshot';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { useIsConnected } from '@store/connectionStore';
import { colors, spacing } from '@theme';
import RemoteTiles from '../components/RemoteTiles';
import SelfView from '../components/SelfView';
import SnapshotStage from '../components/SnapshotStage';
import StatusBarBackdrop from '../components/StatusBarBackdrop';
import { useCaptureFailure } from '../useCaptureFailure';
import PatientCaptureNotice from './PatientCaptureNotice';
import PatientHangUpButton from './PatientHangUpButton';

/** Hang up floats over a single landscape tile. A second tile, a notice or portrait gives it its own panel. */
const VideoStage = ({ call }) => {
  const { t } = useTranslation();
  const { padding, isLandscape } = usePatientLayout();
  const captureFailure = useCaptureFailure();
  const isConnected = useIsConnected();
  const [panelSize, onPanelLayout] = useMeasuredSize();
  const { paddingTop, paddingRight, paddingBottom, paddingLeft } = padding;
  const hasTwoTiles = call.joinedOthers.length + call.ringingOthers.length > 1;
  const isPanelFloating = isLandscape && !hasTwoTiles && !captureFailure;
  const hasSidePanel = isLandscape && !isPanelFloating;
  // In portrait, the "Reconnecting" notice needs the self view's width.
  const hasCornerSelfView = isLandscape ? !hasSidePanel : isConnected;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>
        <RemoteTiles
          isLarge
          call={call}
          labelStyle={{ left: paddingLeft, right: spacing.xl }}
          bottomLabelStyle={[
            isLandscape && { bottom: paddingBottom },
            isPanelFloating && { right: panelSize.width },
          ]}
        />
        <StatusBarBackdrop />
        <View
          style={[
            styles.topRow,
            { left: paddingLeft, right: paddingRight, top: paddingTop },
          ]}
        >
          {hasCornerSelfView && <SelfView />}
          {!isConnected && (
            <OverlayLabel
              isLarge
              aria-live="polite"
              icon="wifi-sync"
              iconColor="warningBright"
              text={t('calls.tile.reconnecting')}
            />
          )}
        </View>
      </View>
      <View
        onLayout={onPanelLayout}
        style={[
          styles.panel,
          isPanelFloating && styles.floatingPanel,
          hasSidePanel && styles.sidePanel,
          { paddingBottom, paddingRight },
        ]}
      >
        {hasSidePanel && <SelfView style={styles.panelSelfView} />}
        {captureFailure && <PatientCaptureNotice failure={captureFailure} />}
        <PatientHangUpButton
          isProtected={call.isEmergency}
          hintStyle={styles.hint}
          style={styles.hangUp}
        />
      </View>
    </View>
  );
};

const PatientActiveScreen = ({ call, waitingBadge }) => {
  const { padding } = usePatientLayout();
  const snapshot = useOpenSnapshot(call.id);

  return (
    <FullScreenOverlay>
      {snapshot ? (
        <SnapshotStage
          call={call}
          snapshot={snapshot}
          hangUpButton={
            <PatientHangUpButton
              isProtected={call.isEmergency}
              buttonStyle={styles.narrowButton}
              style={styles.hangUp}
            />
          }
        />
      ) : (
        <VideoStage call={call} />
      )}
      <View
        style={[
          styles.waitingBadge,
          { right: padding.paddingRight, top: padding.paddingTop },
        ]}
      >
        {waitingBadge}
      </View>
    </FullScreenOverlay>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  topRow: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.md,
    position: 'absolute',
  },
  panel: {
    gap: spacing.lg,
    justifyContent: 'flex-end',
    paddingLeft: spacing.xl,
    paddingTop: spacing.lg,
  },
  sidePanel: { gap: spacing.xxl, maxWidth: '45%' },
  panelSelfView: { alignSelf: 'center' },
  floatingPanel: { bottom: 0, position: 'absolute', right: 0 },
  hint: { backgroundColor: colors.scrim, paddingVertical: spacing.xs },
  hangUp: { alignSelf: 'stretch' },
  narrowButton: { paddingHorizontal: spacing.md },
  waitingBadge: { position: 'absolute' },
});

export default PatientActiveScreen;
