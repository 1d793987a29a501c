import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGatewayKeyList } from '@api/services/gatewayKeys';
import { Notice } from '@components/ui';

/** Renders nothing unless the group is known to have no gateway key. For admins only. */
const MissingKeyNotice = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: keys } = useGatewayKeyList();

  return keys?.length === 0 ? (
    <Notice
      tone="warning"
      icon="router-wireless"
      title={t('devices.noKey.title')}
      message={t('devices.noKey.message')}
      actionLabel={t('devices.noKey.action')}
      onAction={() => navigation.navigate('GatewayKeys', { isFirstKey: true })}
      style={style}
    />
  ) : null;
};

export default MissingKeyNotice;
