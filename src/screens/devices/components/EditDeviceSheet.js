import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateDevice } from '@api/services/devices';
import FormSheetFrame from '@components/FormSheetFrame';
import { isGatewayDeviceType } from '@utils/devices';
import { createSubmitHandler, getRequiredRules } from '@utils/forms';

import {
  ExternalIdField,
  FIELD_BY_ERROR_CODE,
  LabelField,
} from './deviceFields';

const EditDeviceSheet = ({ device, onClose }) => {
  const { t } = useTranslation();
  const { label, externalId } = device;
  const hasExternalId = isGatewayDeviceType(device.type);
  const update = useUpdateDevice(device.id);
  const form = useForm({
    defaultValues: hasExternalId ? { label, externalId } : { label },
  });
  const saveDevice = async values => {
    await update.mutateAsync(values);
    onClose();
  };
  const submit = createSubmitHandler(form, saveDevice, FIELD_BY_ERROR_CODE);
  const fieldProps = {
    control: form.control,
    rules: getRequiredRules(),
    onSubmitEditing: submit,
  };

  return (
    <FormSheetFrame
      form={form}
      onClose={onClose}
      title={t('devices.detail.edit')}
      onSubmit={submit}
    >
      <LabelField {...fieldProps} />
      {hasExternalId && (
        <ExternalIdField hint={t('devices.form.replaceHint')} {...fieldProps} />
      )}
    </FormSheetFrame>
  );
};

export default EditDeviceSheet;
