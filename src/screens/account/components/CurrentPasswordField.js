import { useTranslation } from 'react-i18next';
import { FormField } from '@components/ui';

const CurrentPasswordField = fieldProps => {
  const { t } = useTranslation();

  return (
    <FormField
      label={t('account.password.current')}
      rules={{ required: t('common.form.required') }}
      icon="lock-outline"
      isPassword
      autoComplete="current-password"
      {...fieldProps}
    />
  );
};

export default CurrentPasswordField;
