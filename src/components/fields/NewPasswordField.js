import { useTranslation } from 'react-i18next';
import { getNewPasswordRules, MIN_PASSWORD_LENGTH } from '@utils/forms';
import { FormField } from '../ui';

const NewPasswordField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormField
      name="password"
      rules={getNewPasswordRules()}
      hint={t('auth.fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      icon="lock-outline"
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      {...fieldProps}
    />
  );
};

export default NewPasswordField;
