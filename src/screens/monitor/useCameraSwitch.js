import { useTranslation } from 'react-i18next';
import { useSetCameraEnabled } from '@api/services/cameras';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';
import { getShortName } from '@utils/names';

/** Returns `setEnabled(camera, isEnabled)`. Enabling asks for confirmation; disabling is immediate. */
export const useCameraSwitch = () => {
  const { t } = useTranslation();
  const { mutateAsync } = useSetCameraEnabled();

  const confirmEnabling = ({ deviceName, member }) =>
    requestConfirmation({
      icon: 'cctv',
      title: t('monitor.enable.title', { device: deviceName }),
      message: t(`monitor.enable.message.${member.role}`, {
        name: getShortName(member.displayName),
      }),
      confirmLabel: t('monitor.enable.confirm'),
    });

  return async (camera, isEnabled) => {
    if (!isEnabled || (await confirmEnabling(camera))) {
      await mutateAsync({ cameraId: camera.id, isEnabled }).catch(
        showErrorToast,
      );
    }
  };
};
