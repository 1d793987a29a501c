import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '@store/sessionStore';

import { EmptyState } from '../ui';

const NoPatientsState = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentMember()?.isAdmin;
  const addPatient = () =>
    navigation.navigate('InviteMember', { role: 'patient' });

  return (
    <EmptyState
      icon="account-heart"
      title={t('devices.noPatients.title')}
      message={t('devices.noPatients.message')}
      actionLabel={t('people.list.addPatient')}
      onAction={isAdmin ? addPatient : undefined}
    />
  );
};

export default NoPatientsState;
