import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow } from '../ui';

const CallSettings = ({ children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    </ListGroup>
  );
};

export default CallSettings;
