import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateGatewayKey } from '@api/services/gatewayKeys';
import FormSheetFrame from '@components/FormSheetFrame';
import { FormField } from '@components/ui';
import {
  createSubmitHandler,
  getRequiredRules,
  MAX_NAME_LENGTH,
} from '@utils/forms';

const CreateKeySheet = ({ onCreated, onClose }) => {
  const { t } = useTranslation();
  const creation = useCreateGatewayKey();
  const form = useForm({ defaultValues: { label: '' } });
  const submit = createSubmitHandler(form, async values => {
    onCreated(await creation.mutateAsync(values));
    onClose();
  });

  return (
    <FormSheetFrame
      form={form}
      onClose={onClose}
      title={t('devices.keys.create')}
      subtitle={t('devices.keys.createHint')}
      submitLabel={t('devices.keys.submit')}
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="label"
        rules={getRequiredRules()}
        label={t('devices.keys.label')}
        hint={t('devices.keys.labelHint')}
        icon="router-wireless"
        autoFocus
        enterKeyHint="go"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={submit}
      />
    </FormSheetFrame>
  );
};

export default CreateKeySheet;
