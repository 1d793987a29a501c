import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateDevice } from '@api/services/devices';
import OptionRow from '@components/settings/OptionRow';
import { ListGroup, ListRow, SectionLabel } from '@components/ui';
import { showErrorToast } from '@store/toastStore';
import {
  buildHourOptions,
  DEVICE_TYPES,
  isGatewayDeviceType,
} from '@utils/devices';

import EditDeviceSheet from './EditDeviceSheet';
import ProfileRow from './ProfileRow';
import ReassignDeviceRow from './ReassignDeviceRow';

const SILENCE_PRESET_HOURS = [1, 2, 6, 24, 48];
const ENOCEAN_ID_PATTERN = /^([0-9A-F]{4}){2,3}$/;

const canHaveProfile = ({ type, externalId }) =>
  DEVICE_TYPES[type].enoceanProfiles && ENOCEAN_ID_PATTERN.test(externalId);

const DeviceSettings = ({ device }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const update = useUpdateDevice(device.id);
  const saveChanges = changes =>
    update.mutateAsync(changes).catch(showErrorToast);

  return (
    <>
      <SectionLabel>{t('devices.detail.settings')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="pencil"
          title={t('devices.detail.edit')}
          onPress={() => setIsEditing(true)}
        />
        {device.type === 'nurseCall' && (
          <ListRow
            icon="account-multiple"
            title={t('devices.detail.routing')}
            onPress={() => navigation.navigate('Routing')}
          />
        )}
        {isGatewayDeviceType(device.type) && (
          <OptionRow
            icon="access-point-off"
            title={t('devices.detail.silence')}
            description={t('devices.detail.silenceHint')}
            options={buildHourOptions(
              SILENCE_PRESET_HOURS,
              device.silenceTimeoutHours,
            )}
            value={device.silenceTimeoutHours}
            onChange={silenceTimeoutHours =>
              saveChanges({ silenceTimeoutHours })
            }
          />
        )}
        {canHaveProfile(device) && (
          <ProfileRow
            type={device.type}
            value={device.enoceanProfile}
            onChange={enoceanProfile => saveChanges({ enoceanProfile })}
          />
        )}
        {isGatewayDeviceType(device.type) && (
          <ReassignDeviceRow device={device} />
        )}
      </ListGroup>
      {isEditing && (
        <EditDeviceSheet device={device} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
};

export default DeviceSettings;
