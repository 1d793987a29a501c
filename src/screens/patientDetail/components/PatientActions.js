import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ShortcutTile from '@components/ShortcutTile';
import { useControllers } from '@hooks/useControllers';
import { useIsConnected } from '@store/connectionStore';
import { spacing } from '@theme';

const PatientActions = ({ patientId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { call } = useControllers();
  const isConnected = useIsConnected();

  return (
    <View style={styles.tiles}>
      <ShortcutTile
        icon="video"
        label={t('people.sheet.call')}
        disabled={!isConnected}
        onPress={() => call.startCall([patientId])}
      />
      <ShortcutTile
        icon="cctv"
        tone="success"
        label={t('people.sheet.camera')}
        disabled={!isConnected}
        onPress={() => navigation.navigate('Monitor', { memberId: patientId })}
      />
      <ShortcutTile
        icon="image-multiple"
        label={t('people.sheet.album')}
        onPress={() => navigation.navigate('Albums', { patientId })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});

export default PatientActions;
