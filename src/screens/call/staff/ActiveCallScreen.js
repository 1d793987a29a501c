import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullScreenOverlay } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useOpenSnapshot } from '@hooks/useOpenSnapshot';
import { colors, spacing } from '@theme';
import RemoteTiles from '../components/RemoteTiles';
import SelfView, { useSelfViewSize } from '../components/SelfView';
import SnapshotStage from '../components/SnapshotStage';
import StatusBarBackdrop from '../components/StatusBarBackdrop';
import CallBars, { useHasCallBars } from './CallBars';
import CallControls, { SIDE_PANEL_WIDTH } from './CallControls';
import CallStatusLabel from './CallStatusLabel';
import HangUpButton from './HangUpButton';
import HeldStage from './HeldStage';

const VideoStage = ({ call }) => {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const selfViewSize = useSelfViewSize();
  const hasBars = useHasCallBars(call);
  // In portrait the controls are below the stage and clear the home bar themselves.
  const bottomInset = isLandscape ? insets.bottom : 0;
  const videoBottomInset = hasBars ? 0 : bottomInset;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={[styles.fill, hasBars && { paddingBottom: bottomInset }]}>
        <View style={styles.fill}>
          {call.state === 'held' ? (
            <HeldStage call={call} />
          ) : (
            <RemoteTiles
              call={call}
              labelStyle={{ marginLeft: insets.left }}
              bottomLabelStyle={{
                marginBottom: videoBottomInset,
                marginRight: selfViewSize.width + spacing.sm,
              }}
            />
          )}
          <StatusBarBackdrop />
          <View
            style={[
              styles.status,
              { marginLeft: insets.left, marginTop: insets.top },
            ]}
          >
            <CallStatusLabel call={call} />
          </View>
          <SelfView
            style={[styles.selfView, { marginBottom: videoBottomInset }]}
          />
        </View>
        <CallBars call={call} />
      </View>
      <CallControls call={call} />
    </View>
  );
};

const ActiveCallScreen = ({ call, waitingBadge, isBadgeExpanded }) => {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const snapshot = useOpenSnapshot(call.id);
  const controlsWidth = isLandscape && !snapshot ? SIDE_PANEL_WIDTH : 0;
  // In portrait, an expanded badge takes space above the video, because it would cover the face.
  const badgeStyle =
    isBadgeExpanded && !isLandscape
      ? [
          styles.dockedBadge,
          // The negative margin cancels the top inset that the stage applies again.
          { marginBottom: -insets.top, paddingTop: insets.top + spacing.sm },
        ]
      : [
          styles.floatingBadge,
          { marginRight: insets.right + controlsWidth, marginTop: insets.top },
        ];

  return (
    <FullScreenOverlay style={styles.screen}>
      {snapshot ? (
        <SnapshotStage
          call={call}
          snapshot={snapshot}
          hangUpButton={<HangUpButton />}
        />
      ) : (
        <VideoStage call={call} />
      )}
      <View style={badgeStyle}>{waitingBadge}</View>
    </FullScreenOverlay>
  );
};

const styles = StyleSheet.create({
  // The badge is the last child, so that it is drawn over the stage.
  screen: { flexDirection: 'column-reverse' },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  status: { left: spacing.md, position: 'absolute', top: spacing.md },
  selfView: { bottom: spacing.md, position: 'absolute', right: spacing.md },
  floatingBadge: { position: 'absolute', right: spacing.md, top: spacing.md },
  dockedBadge: { backgroundColor: colors.darkBackground, padding: spacing.sm },
});

export default ActiveCallScreen;
