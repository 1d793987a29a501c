import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OverlayLabel from '@components/OverlayLabel';
import { Touchable } from '@components/ui';
import { useIsConnected } from '@store/connectionStore';
import { radii } from '@theme';
import { useCaptureFailure } from '../useCaptureFailure';

const PatientCallNotices = () => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const captureFailure = useCaptureFailure();

  if (!isConnected) {
    return (
      <OverlayLabel
        isLarge
        aria-live="polite"
        icon="wifi-sync"
        iconColor="warningBright"
        text={t('calls.tile.reconnecting')}
      />
    );
  }
  if (!captureFailure) {
    return null;
  }

  const { icon, message, openSettings } = captureFailure;
  if (!openSettings) {
    return (
      <OverlayLabel
        isLarge
        icon={icon}
        iconColor="warningBright"
        text={message}
      />
    );
  }
  const text = `${message}\n${t('common.openSettings')} ›`;
  return (
    <Touchable
      isOnDark
      accessibilityLabel={text}
      onPress={openSettings}
      style={styles.prompt}
    >
      <OverlayLabel
        isLarge
        accessible={false}
        icon={icon}
        iconColor="warningBright"
        text={text}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  prompt: { borderRadius: radii.lg, maxWidth: '100%' },
});

export default PatientCallNotices;
