import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@components/ui';
import { colors } from '@theme';

const PatientCallButton = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Button
      hasPreferredFocus
      isOnDark
      size="patient"
      variant="success"
      icon="video"
      label={t('patient.home.call')}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    borderColor: colors.onDark,
    borderWidth: 2,
    maxWidth: 360,
    minHeight: 112,
    width: '100%',
  },
});

export default PatientCallButton;
