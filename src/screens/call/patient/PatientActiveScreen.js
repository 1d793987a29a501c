import { StyleSheet, View } from 'react-native';
import { FullScreenOverlay } from '@components/ui';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useOpenSnapshot } from '@hooks/useOpenSnapshot';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { useIsConnected } from '@store/connectionStore';
import { colors, spacing } from '@theme';
import RemoteTiles from '../components/RemoteTiles';
import SelfView from '../components/SelfView';
import SnapshotStage from '../components/SnapshotStage';
import PatientCallNotices from './PatientCallNotices';
import PatientHangUpButton from './PatientHangUpButton';

/** Hang up floats over one landscape tile, and has its own panel beside two tiles or below portrait ones. */
const VideoStage = ({ call }) => {
  const { padding, isLandscape } = usePatientLayout();
  const isConnected = useIsConnected();
  const [panelSize, onPanelLayout] = useMeasuredSize();
  const { paddingTop, paddingRight, paddingBottom, paddingLeft } = padding;
  const hasTwoTiles = call.joinedOthers.length + call.ringingOthers.length > 1;
  const hasSidePanel = isLandscape && hasTwoTiles;
  const isPanelFloating = isLandscape && !hasTwoTiles;
  // In portrait, the "Reconnecting" notice needs the self view's width.
  const hasCornerSelfView = isLandscape ? !hasSidePanel : isConnected;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>
        <RemoteTiles
          isLarge
          call={call}
          labelStyle={{ left: paddingLeft }}
          bottomLabelStyle={[
            isLandscape && { bottom: paddingBottom },
            isPanelFloating && { right: panelSize.width },
          ]}
        />
        <View
          style={[
            styles.topRow,
            { left: paddingLeft, right: paddingRight, top: paddingTop },
          ]}
        >
          {hasCornerSelfView && <SelfView />}
          <View style={styles.notices}>
            <PatientCallNotices />
          </View>
        </View>
      </View>
      <View
        onLayout={onPanelLayout}
        style={[
          styles.panel,
          isPanelFloating && styles.floatingPanel,
          { paddingBottom, paddingRight },
        ]}
      >
        {hasSidePanel && <SelfView style={styles.panelSelfView} />}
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
  topRow: { flexDirection: 'row', gap: spacing.md, position: 'absolute' },
  notices: { alignItems: 'flex-start', flex: 1 },
  panel: {
    gap: spacing.xxl,
    justifyContent: 'flex-end',
    paddingLeft: spacing.xl,
    paddingTop: spacing.lg,
  },
  panelSelfView: { alignSelf: 'center' },
  floatingPanel: { bottom: 0, position: 'absolute', right: 0 },
  hint: { backgroundColor: colors.scrim, paddingVertical: spacing.xs },
  hangUp: { alignSelf: 'stretch' },
  narrowButton: { paddingHorizontal: spacing.md },
  waitingBadge: { position: 'absolute' },
});

export default PatientActiveScreen;
