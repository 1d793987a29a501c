import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow, StatusChip } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import { useCameraSwitch } from '../useCameraSwitch';
import { AVAILABILITY_CHIPS } from './cameraAppearance';

const UnavailableCameraRow = ({ camera }) => {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentMember();
  const setEnabled = useCameraSwitch();

  return (
    <ListRow
      leading={<Avatar member={camera.member} />}
      title={camera.member.displayName}
      subtitle={camera.deviceName}
      accessory={
        isAdmin && !camera.isEnabled ? (
          <Button
            label={t('monitor.enable.action')}
            variant="tinted"
            size="small"
            onPress={() => setEnabled(camera, true)}
          />
        ) : (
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
