import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow } from '../ui';

const CallSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="bell-badge"
        tone="success"
        title={t('settings.rows.reachability')}
        onPress={() => navigation.navigate('Reachability')}
      />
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
    </ListGroup>
  );
};

export default CallSettings;
