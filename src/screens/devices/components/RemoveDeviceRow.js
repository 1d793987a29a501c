import { useTranslation } from 'react-i18next';

import { useRemoveDevice } from '@api/services/devices';
import { ListGroup, ListRow } from '@components/ui';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast, showToast } from '@store/toastStore';
import { DEVICE_TYPES } from '@utils/devices';

const getMessageKey = type => {
  if (DEVICE_TYPES[type].isButton) {
    return 'button';
  }
  return DEVICE_TYPES[type].isSensor ? 'sensor' : type;
};

const RemoveDeviceRow = ({ device, onRemoved }) => {
  const { t } = useTranslation();
  const removal = useRemoveDevice();
  const { label } = device;

  const removeDevice = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('devices.detail.removeTitle', { label }),
      message: t(`devices.detail.removeMessage.${getMessageKey(device.type)}`),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.mutateAsync(device);
      onRemoved();
      showToast(t('devices.detail.removed', { label }));
    }
  };

  return (
    <ListGroup>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('devices.detail.remove')}
        disabled={removal.isPending}
        onPress={() => removeDevice().catch(showErrorToast)}
      />
    </ListGroup>
  );
};

export default RemoveDeviceRow;
