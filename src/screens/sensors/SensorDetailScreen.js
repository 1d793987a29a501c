import { useTranslation } from 'react-i18next';

import { useMember } from '@api/services/members';
import { useSensor, useSensorSeries } from '@api/services/sensors';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  SectionLabel,
} from '@components/ui';

import DaySummary from './components/DaySummary';
import InactivitySetting from './components/InactivitySetting';
import LatestReading from './components/LatestReading';
import ThresholdSettings from './components/ThresholdSettings';

const SensorDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const sensorQuery = useSensor(route.params.sensorId);
  const seriesQuery = useSensorSeries(route.params.sensorId);
  const { kind, patientId } = sensorQuery.data ?? {};
  const patient = useMember(patientId).data;

  return (
    <Screen
      title={t(kind ? `sensors.kind.${kind}` : 'sensors.title')}
      eyebrow={patient?.displayName}
      aside={sensorQuery.data && <LatestReading sensor={sensorQuery.data} />}
      onRefresh={() =>
        Promise.all([sensorQuery.refetch(), seriesQuery.refetch()])
      }
    >
      <QueryState
        query={sensorQuery}
        isEmpty={sensor => !sensor}
        empty={
          <EmptyState
            icon="access-point-off"
            tone="neutral"
            title={t('sensors.detail.removedTitle')}
            actionLabel={t('common.close')}
            onAction={() => navigation.goBack()}
          />
        }
      >
        {sensor => (
          <>
            <DaySummary sensor={sensor} seriesQuery={seriesQuery} />
            <SectionLabel>{t('sensors.detail.alerts')}</SectionLabel>
            {kind === 'motion' ? (
              <InactivitySetting patientId={patientId} />
            ) : (
              <ThresholdSettings sensor={sensor} />
            )}
            <SectionLabel>{t('sensors.detail.device')}</SectionLabel>
            <ListGroup>
              <ListRow
                icon="access-point"
                title={sensor.deviceLabel}
                onPress={() =>
                  navigation.navigate('DeviceDetail', {
                    deviceId: sensor.deviceId,
                  })
                }
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default SensorDetailScreen;
