import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../ui';

const LastAdminNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      tone="warning"
      icon="shield-account"
      title={t('admin.lastAdmin.title')}
      message={t('errors.last_admin')}
      actionLabel={t('admin.lastAdmin.action')}
      onAction={() => navigation.navigate('Members', undefined, { pop: true })}
    />
  );
};

export default LastAdminNotice;
