import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateDevice } from '@api/services/devices';
import { BottomSheet, Button, FormError } from '@components/ui';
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
    <BottomSheet
      isVisible
      isDirty={form.formState.isDirty}
      onClose={onClose}
      title={t('devices.detail.edit')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <LabelField {...fieldProps} />
      {hasExternalId && (
        <ExternalIdField hint={t('devices.form.replaceHint')} {...fieldProps} />
      )}
      <FormError control={form.control} />
    </BottomSheet>
  );
};

export default EditDeviceSheet;
