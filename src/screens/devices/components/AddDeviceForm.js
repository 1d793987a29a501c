import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateDevice, useUnknownDeviceList } from '@api/services/devices';
import { useGatewayKeyList } from '@api/services/gatewayKeys';
import {
  Button,
  Card,
  Columns,
  FormError,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
} from '@components/ui';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { showToast } from '@store/toastStore';
import { DEVICE_TYPES } from '@utils/devices';
import {
  createSubmitHandler,
  getNextFieldProps,
  getRequiredRules,
} from '@utils/forms';

import {
  ExternalIdField,
  FIELD_BY_ERROR_CODE,
  LabelField,
} from './deviceFields';
import MissingKeyNotice from './MissingKeyNotice';
import PairingList from './PairingList';
import PatientField from './PatientField';
import ProfileRow from './ProfileRow';
import RowError from './RowError';
import TypeField from './TypeField';

const AddDeviceForm = ({ defaultType, defaultPatientId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreateDevice();
  const isKeyMissing = useGatewayKeyList().data?.length === 0;
  const { data: unknownDevices = [] } = useUnknownDeviceList();
  const form = useForm({
    defaultValues: {
      type: defaultType,
      patientId: defaultPatientId,
      externalId: '',
      label: '',
    },
  });
  const { control } = form;
  const [type, externalId, label] = form.watch(['type', 'externalId', 'label']);
  const allowLeave = useDiscardGuard(Boolean(externalId || label));

  const { isButton, isSensor, enoceanProfiles } = DEVICE_TYPES[type];
  const heardDevice = unknownDevices.find(
    device => device.externalId === externalId,
  );
  const needsProfile =
    isSensor && enoceanProfiles && heardDevice?.gatewayFormat === 'enOcean';
  const defaultLabel = t(`devices.type.${type}`);

  const addDevice = async values => {
    const device = await creation.mutateAsync({
      ...values,
      label: values.label.trim() || defaultLabel,
    });
    allowLeave();
    navigation.replace('DeviceDetail', { deviceId: device.id });
    showToast(t('devices.form.added', { label: device.label }));
  };
  const submit = createSubmitHandler(form, addDevice, FIELD_BY_ERROR_CODE);

  const purposeSection = (
    <>
      <SectionLabel>{t('devices.form.section')}</SectionLabel>
      <ListGroup>
        <TypeField control={control} />
        <PatientField control={control} />
      </ListGroup>
    </>
  );
  const pairingSection = (
    <>
      <SectionLabel>{t('devices.pairing.section')}</SectionLabel>
      {isKeyMissing ? (
        <MissingKeyNotice />
      ) : (
        <PairingList
          isButton={isButton}
          selectedId={externalId}
          onSelect={id =>
            form.setValue('externalId', id, { shouldValidate: true })
          }
        />
      )}
      {isKeyMissing && type === 'pushButton' && (
        <ListGroup>
          <ListRow
            icon="bluetooth"
            title={t('devices.noKey.bluetoothTitle')}
            subtitle={t('devices.noKey.bluetoothHint')}
            onPress={() => navigation.navigate('BluetoothButton')}
          />
        </ListGroup>
      )}
      <Card isForm>
        <ExternalIdField
          control={control}
          rules={getRequiredRules(t('devices.form.externalIdRequired'))}
          hint={t('devices.form.externalIdHint')}
          {...getNextFieldProps(form, 'label')}
        />
        <LabelField
          control={control}
          placeholder={defaultLabel}
          onSubmitEditing={submit}
        />
      </Card>
      {needsProfile && (
        <Controller
          key={type}
          shouldUnregister
          control={control}
          name="enoceanProfile"
          rules={{ required: t('devices.form.profileRequired') }}
          render={({ field, fieldState }) => (
            <ListGroup>
              <ProfileRow
                type={type}
                value={field.value ?? null}
                onChange={field.onChange}
              >
                <RowError error={fieldState.error} />
              </ProfileRow>
            </ListGroup>
          )}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('devices.list.add')}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('devices.form.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Columns left={purposeSection} right={pairingSection} />
    </Screen>
  );
};

export default AddDeviceForm;
