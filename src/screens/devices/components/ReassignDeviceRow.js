import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReassignDevice } from '@api/services/devices';
import MemberPickerSheet from '@components/MemberPickerSheet';
import { ListRow } from '@components/ui';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast, showToast } from '@store/toastStore';
import { DEVICE_TYPES } from '@utils/devices';

const ReassignDeviceRow = ({ device }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reassignment = useReassignDevice(device.id);
  const [isPicking, setIsPicking] = useState(false);
  const messageKey = DEVICE_TYPES[device.type].isButton ? 'button' : 'sensor';

  const reassignDevice = async patient => {
    setIsPicking(false);
    const values = { label: device.label, name: patient.displayName };
    const isConfirmed = await requestConfirmation({
      icon: 'account-switch',
      title: t('devices.move.title', values),
      message: t(`devices.move.message.${messageKey}`, values),
      confirmLabel: t('devices.move.confirm'),
    });
    if (isConfirmed) {
      const { id } = await reassignment.mutateAsync(patient.id);
      navigation.setParams({ deviceId: id });
      showToast(t('devices.move.done', values));
    }
  };

  return (
    <>
      <ListRow
        icon="account-switch"
        title={t('devices.move.row')}
        disabled={reassignment.isPending}
        onPress={() => setIsPicking(true)}
      />
      <MemberPickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('devices.form.patient')}
        filter={({ id, role }) => role === 'patient' && id !== device.patientId}
        onSelect={patient => reassignDevice(patient).catch(showErrorToast)}
      />
    </>
  );
};

export default ReassignDeviceRow;
