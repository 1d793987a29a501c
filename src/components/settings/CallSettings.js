import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { usePermission } from '@hooks/usePermission';
import { ListGroup, ListRow } from '../ui';
import PermissionRow from './PermissionRow';

const CallSettings = ({ children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const headset = usePermission('headset');
  return (
    <ListGroup>
      {children}
      <ListRow
        icon="music-note"
        tone="success"
        title={t('settings.rows.ringtones')}
        onPress={() => navigation.navigate('Ringtones')}
      />
      <ListRow
        icon="bluetooth"
        tone="success"
        title={t('settings.rows.bluetoothButton')}
        onPress={() => navigation.navigate('BluetoothButton')}
      />
      {headset.isRefused && (
        <PermissionRow name="headset" icon="headphones" tone="success" />
      )}
    </ListGroup>
  );
};

export default CallSettings;
