import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { resolveServerUrl } from '@api/client';
import { useAdapters } from '@hooks/useAdapters';
import { useIsHidden } from '@hooks/useIsHidden';
import { colors } from '@theme';
import DarkMessage from './DarkMessage';

const Playback = ({ url, onError }) => {
  const { VideoView } = useAdapters().videoPlayer;
  const [isReady, setIsReady] = useState(false);
  // A refetched list renews the URL's token, which must not restart the video.
  const [uri] = useState(url.startsWith('/') ? resolveServerUrl(url) : url);

  return (
    <>
      <VideoView
        uri={uri}
        hasControls
        onReady={() => setIsReady(true)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {!isReady && <ActivityIndicator size="large" color={colors.accent} />}
    </>
  );
};

/** Plays a server path or a local URI with the platform's controls. It stops for a call. */
const VideoPlayer = ({ url, style }) => {
  const { t } = useTranslation();
  const isHidden = useIsHidden();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={[styles.player, style]}>
      {hasFailed && (
        <DarkMessage
          icon="video-off-outline"
          title={t('media.player.errorTitle')}
          message={t('media.player.errorMessage')}
          actionLabel={t('common.retry')}
          onAction={() => setHasFailed(false)}
        />
      )}
      {!hasFailed && !isHidden && (
        <Playback url={url} onError={() => setHasFailed(true)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  player: { backgroundColor: colors.darkBackground, justifyContent: 'center' },
});

export default VideoPlayer;
