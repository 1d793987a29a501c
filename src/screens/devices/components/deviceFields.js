import { useTranslation } from 'react-i18next';

import { FormField } from '@components/ui';
import { MAX_NAME_LENGTH } from '@utils/forms';

const MAX_EXTERNAL_ID_LENGTH = 64;

export const FIELD_BY_ERROR_CODE = { device_id_taken: 'externalId' };

export const LabelField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormField
      name="label"
      label={t('devices.form.label')}
      hint={t('devices.form.labelHint')}
      icon="tag-outline"
      maxLength={MAX_NAME_LENGTH}
      {...fieldProps}
    />
  );
};

export const ExternalIdField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormField
      name="externalId"
      label={t('devices.form.externalId')}
      icon="barcode"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_EXTERNAL_ID_LENGTH}
      {...fieldProps}
    />
  );
};
