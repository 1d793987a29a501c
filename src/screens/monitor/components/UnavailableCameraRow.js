import { useTranslation } from 'react-i18next';
import { Button, StatusChip } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import { useCameraSwitch } from '../useCameraSwitch';
import { AVAILABILITY_CHIPS } from './cameraAppearance';
import CameraRow from './CameraRow';

const UnavailableCameraRow = ({ camera, showsMember }) => {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentMember();
  const setEnabled = useCameraSwitch();
  const canEnable = isAdmin && !camera.isEnabled;

  return (
    <CameraRow
      camera={camera}
      showsMember={showsMember}
      accessory={
        canEnable ? (
          <Button
            label={t('monitor.enable.action')}
            variant="tinted"
            size="small"
            onPress={() => setEnabled(camera, true)}
          />
        ) : undefined
      }
      statusChip={
        !canEnable && (
          <StatusChip
            {...AVAILABILITY_CHIPS[camera.availability]}
            label={t(`monitor.availability.${camera.availability}`)}
          />
        )
      }
    />
  );
};

export default UnavailableCameraRow;
