import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '@components/ui';
import { useCamera } from '@hooks/useCameras';
import { useControllers } from '@hooks/useControllers';
import { useLayout } from '@hooks/useLayout';
import { usePermission } from '@hooks/usePermission';
import { useIsConnected } from '@store/connectionStore';
import { useMonitorStore } from '@store/monitorStore';
import { useCurrentMember, useSessionStore } from '@store/sessionStore';
import { showErrorToast } from '@store/toastStore';
import { spacing } from '@theme';
import AimPreview from './components/AimPreview';
import { useCameraSwitch } from './useCameraSwitch';

const STEP_ICONS = {
  aim: 'camera-control',
  power: 'power-plug',
  clock: 'clock-outline',
};

const CameraModeScreen = () => {
  const { t } = useTranslation();
  const { monitor } = useControllers();
  const { isAdmin } = useCurrentMember();
  const { isLandscape } = useLayout();
  const { status, isRefused, requestPermission } = usePermission('camera');
  const isConnected = useIsConnected();
  const hasPicture = useMonitorStore(state =>
    Boolean(state.localMedia.videoTrack),
  );
  const query = useCamera(useSessionStore(state => state.sessionId));
  const camera = query.data;
  const setEnabled = useCameraSwitch();
  const activation = useMutation({
    mutationFn: monitor.enterCameraMode,
    onError: showErrorToast,
  });

  if (isRefused) {
    return (
      <Screen title={t('monitor.cameraMode.title')}>
        <EmptyState
          icon="video-off-outline"
          tone="warning"
          title={t('monitor.cameraMode.deniedTitle')}
          message={t('monitor.cameraMode.deniedMessage')}
          actionLabel={t('monitor.cameraMode.allow')}
          onAction={requestPermission}
        />
      </Screen>
    );
  }

  const disabledNotice = camera?.isEnabled === false && (
    <Notice
      tone="warning"
      title={t('monitor.cameraMode.disabledTitle')}
      message={isAdmin ? undefined : t('monitor.cameraMode.askAdmin')}
      actionLabel={t('monitor.enable.action')}
      onAction={isAdmin ? () => setEnabled(camera, true) : undefined}
    />
  );

  return (
    <Screen
      title={t('monitor.cameraMode.title')}
      footer={
        <Button
          label={t('monitor.cameraMode.start')}
          icon="cctv"
          disabled={!camera?.isEnabled || !isConnected || !hasPicture}
          isLoading={activation.isPending}
          onPress={() => activation.mutate()}
        />
      }
    >
      <QueryState query={query} isCompact>
        {() => (
          <>
            {!isLandscape && disabledNotice}
            <View
              style={[styles.content, isLandscape && styles.landscapeContent]}
            >
              {status && (
                <AimPreview style={isLandscape && styles.landscapePreview} />
              )}
              <View
                style={[styles.content, isLandscape && styles.landscapeSteps]}
              >
                {isLandscape && disabledNotice}
                <ListGroup>
                  {Object.entries(STEP_ICONS).map(([step, icon]) => (
                    <ListRow
                      key={step}
                      icon={icon}
                      title={t(`monitor.cameraMode.steps.${step}.title`)}
                      subtitle={t(`monitor.cameraMode.steps.${step}.message`)}
                    />
                  ))}
                </ListGroup>
              </View>
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  landscapeContent: { alignItems: 'flex-start', flexDirection: 'row' },
  landscapePreview: { width: '42%' },
  landscapeSteps: { flex: 1 },
});

export default CameraModeScreen;
