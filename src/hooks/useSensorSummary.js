import { useSensorList } from '@api/services/sensors';
import { summarizeSensors } from '@utils/sensors';

import { useServerNow } from './useServerNow';

/** Returns `{sensorCount, highCount, lowCount, staleCount}`, or undefined until the sensors load. */
export const useSensorSummary = () => {
  const { data: sensors } = useSensorList();
  const now = useServerNow();
  return sensors && summarizeSensors(sensors, now);
};
