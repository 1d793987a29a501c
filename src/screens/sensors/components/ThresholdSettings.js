import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@components/ui';
import { formatMeasurement } from '@utils/sensors';

import { THRESHOLD_ICONS } from './thresholdIcons';
import ThresholdSheet from './ThresholdSheet';

const ThresholdSettings = ({ sensor }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListGroup>
        {Object.entries(THRESHOLD_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sensors.thresholds.${name}`)}
            value={
              sensor[name] === null
                ? t('sensors.thresholds.off')
                : formatMeasurement(sensor.kind, sensor[name])
            }
            onPress={() => setIsEditing(true)}
          />
        ))}
      </ListGroup>
      {isEditing && (
        <ThresholdSheet sensor={sensor} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
};

export default ThresholdSettings;
