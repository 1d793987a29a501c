import { formatMeasurement } from './sensors';

/** Returns the wording of a notice, for its row and its notification. */
export const formatNotice = (notice, t) => {
  const { kind, details, patientName: name, deviceLabel: device } = notice;
  if (kind === 'excursion') {
    const titleKey = notice.resolvedAt ? 'pastExcursion' : 'excursion';
    return {
      title: t(`sensors.notice.${titleKey}.${details.level}`, {
        kind: t(`sensors.kind.${details.sensorKind}`),
        value: formatMeasurement(details.sensorKind, details.value),
      }),
      body: `${name} · ${device}`,
    };
  }
  const key = kind === 'offline' && !device ? 'patientOffline' : kind;
  const values = { name, device, hours: details.hours };
  return {
    title: t(`sensors.notice.${key}.title`, values),
    body: t(`sensors.notice.${key}.body`, values),
  };
};
