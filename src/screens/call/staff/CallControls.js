import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RoundButton from '@components/RoundButton';
import { useControllers } from '@hooks/useControllers';
import { useLayout } from '@hooks/useLayout';
import { useCallMediaStore } from '@store/callMediaStore';
import { useIsConnected } from '@store/connectionStore';
import { useSnapshotStore } from '@store/snapshotStore';
import { spacing } from '@theme';
import { isPatient } from '@utils/roles';
import AddPartySheet from './AddPartySheet';
import HangUpButton from './HangUpButton';
import MediaToggles from './MediaToggles';
import PartyActionButton from './PartyActionButton';

export const SIDE_PANEL_WIDTH = 208;

const FlipOwnCameraButton = ({ style }) => {
  const { t } = useTranslation();
  const { flipOwnCamera } = useControllers().call;
  const hasCamera = useCallMediaStore(state =>
    Boolean(state.localMedia.videoTrack),
  );
  return (
    <RoundButton
      icon="camera-flip"
      label={t('calls.controls.flipOwn')}
      disabled={!hasCamera}
      onPress={flipOwnCamera}
      style={style}
    />
  );
};

/** Two rows below the tiles, or two columns beside them in landscape. */
const CallControls = ({ call }) => {
  const { t } = useTranslation();
  const controllers = useControllers();
  const insets = useSafeAreaInsets();
  const { isLandscape, isShort } = useLayout();
  const canSendCommands = useIsConnected() && call.isJoined;
  const isCapturing = useSnapshotStore(state => state.isCapturing);
  const [isAddingParty, setIsAddingParty] = useState(false);

  const { flipRemoteCamera, holdCall, resumeCall } = controllers.call;
  const isHeld = call.state === 'held';
  const visibleParties = isHeld
    ? []
    : call.joinedOthers.filter(({ video }) => video === 'on');
  const buttonStyle = isLandscape ? styles.halfWidth : styles.quarterWidth;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[
        isLandscape ? styles.sidePanel : styles.bottomPanel,
        { marginBottom: insets.bottom, marginRight: insets.right },
      ]}
      contentContainerStyle={[styles.grid, isShort && styles.shortGrid]}
    >
      <MediaToggles buttonStyle={buttonStyle} />
      <FlipOwnCameraButton style={buttonStyle} />
      <PartyActionButton
        icon="camera-switch-outline"
        label={t('calls.controls.flipRemote')}
        question={t('calls.controls.flipQuestion')}
        parties={visibleParties}
        disabled={!canSendCommands}
        onSelect={memberId => flipRemoteCamera(call.id, memberId)}
        style={buttonStyle}
      />
      <RoundButton
        icon={call.isHolding ? 'play' : 'pause'}
        label={t(
          call.isHolding ? 'calls.controls.resume' : 'calls.controls.hold',
        )}
        variant={call.isHolding ? 'active' : 'plain'}
        disabled={!canSendCommands}
        onPress={() =>
          call.isHolding ? resumeCall(call.id) : holdCall(call.id)
        }
        style={buttonStyle}
      />
      <RoundButton
        icon="account-plus"
        label={t('calls.controls.add')}
        disabled={!canSendCommands || isHeld}
        onPress={() => setIsAddingParty(true)}
        style={buttonStyle}
      />
      <PartyActionButton
        icon="camera"
        label={t('calls.controls.snapshot')}
        question={t('calls.controls.snapshotQuestion')}
        parties={visibleParties.filter(isPatient)}
        disabled={!canSendCommands || isCapturing}
        onSelect={patientId =>
          controllers.snapshot.takeSnapshot({ callId: call.id, patientId })
        }
        style={buttonStyle}
      />
      <HangUpButton style={buttonStyle} />
      {isAddingParty && (
        <AddPartySheet call={call} onClose={() => setIsAddingParty(false)} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bottomPanel: { flexGrow: 0, flexShrink: 0 },
  sidePanel: { flexGrow: 0, flexShrink: 0, width: SIDE_PANEL_WIDTH },
  grid: {
    alignContent: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    rowGap: spacing.sm,
  },
  shortGrid: {
    alignContent: 'space-evenly',
    paddingVertical: spacing.xxs,
    rowGap: spacing.xs,
  },
  quarterWidth: { width: '25%' },
  halfWidth: { width: '50%' },
});

export default CallControls;
