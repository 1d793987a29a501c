import { useTranslation } from 'react-i18next';
import { getEmailRules } from '@utils/forms';
import { FormField } from '../ui';

const MAX_EMAIL_LENGTH = 254;

const EmailField = ({ isOptional, ...fieldProps }) => {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      rules={getEmailRules({ isOptional })}
      label={t('auth.fields.email')}
      icon="email-outline"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      maxLength={MAX_EMAIL_LENGTH}
      {...fieldProps}
    />
  );
};

export default EmailField;
