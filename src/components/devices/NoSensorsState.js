import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '@store/sessionStore';
import { getShortName } from '@utils/names';

import { EmptyState, ListGroup, ListRow } from '../ui';

/** `isRow` is the short form, for a list in which the full card would repeat. */
const NoSensorsState = ({ patient, isRow }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentMember()?.isAdmin;
  const addSensor = isAdmin
    ? () =>
        navigation.navigate('AddDevice', {
          patientId: patient.id,
          type: 'vital',
        })
    : undefined;

  return isRow ? (
    <ListGroup>
      <ListRow
        icon="access-point"
        tone="neutral"
        title={t('sensors.list.emptyTitle')}
        subtitle={isAdmin && t('sensors.list.add')}
        onPress={addSensor}
      />
    </ListGroup>
  ) : (
    <EmptyState
      isCompact
      icon="access-point"
      title={t('sensors.list.emptyTitle')}
      message={t(
        isAdmin ? 'sensors.list.emptyAdmin' : 'sensors.list.emptyStaff',
        { name: getShortName(patient.displayName) },
      )}
      actionLabel={t('sensors.list.add')}
      onAction={addSensor}
    />
  );
};

export default NoSensorsState;
