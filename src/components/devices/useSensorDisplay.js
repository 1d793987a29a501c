import { useTranslation } from 'react-i18next';

import { useServerNow } from '@hooks/useServerNow';
import { useUnresolvedNotice } from '@hooks/useUnresolvedNotice';
import { colors } from '@theme';
import { formatSensorValue, getSensorStatus } from '@utils/sensors';
import { getAge } from '@utils/time';

const STATUS_STYLES = {
  normal: { icon: 'check-circle', tone: 'success', lineColor: colors.primary },
  high: { icon: 'alert', tone: 'danger', lineColor: colors.danger },
  low: { icon: 'alert', tone: 'danger', lineColor: colors.danger },
  inactive: { icon: 'alert', tone: 'danger', lineColor: colors.danger },
  stale: {
    icon: 'clock-alert-outline',
    tone: 'neutral',
    lineColor: colors.inputBorder,
  },
};

const describeLastMotion = (lastMotionAt, now, t) => {
  const { unit, amount } = lastMotionAt
    ? getAge(lastMotionAt, now)
    : { unit: 'never' };
  const text = t(`sensors.motion.${unit}`, { count: amount });
  return amount
    ? { value: String(amount), unit: text }
    : { value: text, unit: '' };
};

/** Returns the texts and colours that present a sensor's latest reading. */
export const useSensorDisplay = sensor => {
  const { t } = useTranslation();
  const now = useServerNow(15_000);
  const inactivityNotice = useUnresolvedNotice(sensor.patientId, [
    'inactivity',
  ]);

  const isMotion = sensor.kind === 'motion';
  const status =
    isMotion && inactivityNotice ? 'inactive' : getSensorStatus(sensor, now);
  const { icon, tone, lineColor } = STATUS_STYLES[status];
  const age = getAge(sensor.measuredAt, now);
  const statusText = t(`sensors.status.${status}`);
  const motionLabels = { normal: sensor.deviceLabel, inactive: statusText };
  const label =
    (isMotion && motionLabels[status]) ||
    `${statusText} · ${t(`sensors.age.${age.unit}`, age)}`;

  return {
    now,
    title: t(`sensors.kind.${sensor.kind}`),
    reading: isMotion
      ? describeLastMotion(sensor.lastMotionAt, now, t)
      : {
          value: formatSensorValue(sensor.kind, sensor.value),
          unit: t(`sensors.unit.${sensor.kind}`),
        },
    chip: { icon, tone, label },
    lineColor,
  };
};
