import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@components/ui';
import { formatMeasurement } from '@utils/sensors';

import ThresholdSheet from './ThresholdSheet';

const ICONS = {
  highThreshold: 'arrow-collapse-up',
  lowThreshold: 'arrow-collapse-down',
};

const ThresholdSettings = ({ sensor }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListGroup>
        {Object.entries(ICONS).map(([name, icon]) => (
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
