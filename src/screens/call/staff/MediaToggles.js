import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '@components/RoundButton';
import { useControllers } from '@hooks/useControllers';
import { useCallStore } from '@store/callStore';

const MediaToggles = ({ buttonStyle }) => {
  const { t } = useTranslation();
  const { toggleMute, toggleVideo } = useControllers().call;
  const isMuted = useCallStore(state => state.isMuted);
  const isVideoOff = useCallStore(state => state.isVideoOff);

  return (
    <>
      <RoundButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t(isMuted ? 'calls.controls.unmute' : 'calls.controls.mute')}
        variant={isMuted ? 'active' : 'plain'}
        onPress={toggleMute}
        style={buttonStyle}
      />
      <RoundButton
        icon={isVideoOff ? 'video-off' : 'video'}
        label={t(
          isVideoOff ? 'calls.controls.videoOn' : 'calls.controls.videoOff',
        )}
        variant={isVideoOff ? 'active' : 'plain'}
        onPress={toggleVideo}
        style={buttonStyle}
      />
    </>
  );
};

export default memo(MediaToggles);
