import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import OverlayLabel from '@components/OverlayLabel';
import { useElapsedTime } from '@hooks/useElapsedTime';
import { selectPeerStatus, useCallMediaStore } from '@store/callMediaStore';
import { useIsConnected } from '@store/connectionStore';

/** Ordered from worst to best. */
const QUALITY_ICONS = {
  poor: 'signal-cellular-1',
  fair: 'signal-cellular-2',
  good: 'signal-cellular-3',
};

/** The call's duration and its worst connection quality, or "Reconnecting". */
const CallStatusLabel = ({ call }) => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const time = useElapsedTime(call.answeredAt);
  const peers = useCallMediaStore(
    useShallow(state =>
      call.joinedOthers.map(participant =>
        selectPeerStatus(state, call, participant),
      ),
    ),
  );

  if (!isConnected || peers.every(({ state }) => state === 'reconnecting')) {
    return (
      <OverlayLabel
        aria-live="polite"
        icon="wifi-sync"
        iconColor="warningBright"
        text={t('calls.tile.reconnecting')}
      />
    );
  }

  const quality = Object.keys(QUALITY_ICONS).find(level =>
    peers.some(peer => peer.quality === level),
  );
  const description = `${time} · ${t(`calls.active.quality.${quality}`)}`;
  return (
    <OverlayLabel
      role="timer"
      aria-label={description}
      icon={QUALITY_ICONS[quality]}
      iconColor={quality === 'good' ? 'onDark' : 'warningBright'}
      text={quality === 'poor' ? description : time}
    />
  );
};

export default CallStatusLabel;
