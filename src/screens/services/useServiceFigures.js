import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import { useCameraSummary } from '@api/services/cameras';
import { useMemberList } from '@api/services/members';
import { useSensorSummary } from '@api/services/sensors';
import { useIsOffline } from '@store/connectionStore';
import { useCurrentMember } from '@store/sessionStore';

/** Returns the live text of each service by name, which is undefined until its data has loaded. */
export const useServiceFigures = summary => {
  const { t } = useTranslation();
  const viewerId = useCurrentMember().id;
  const isOffline = useIsOffline();
  const { data: members } = useMemberList();
  const isFocused = useIsFocused();
  const sensors = useSensorSummary({ enabled: isFocused }).data;
  const cameras = useCameraSummary({ enabled: isFocused }).data;
  const presence = members && {
    onlineCount: members.filter(
      member => member.presence === 'online' && member.id !== viewerId,
    ).length,
  };

  /** Formats the first of `countNames` whose value in `counts` is not zero. */
  const formatFigure = (service, counts, countNames) => {
    if (!counts) {
      return undefined;
    }
    const countName = countNames.find(name => counts[name] > 0) ?? 'none';
    return t(`history.services.${service}.${countName}`, {
      count: counts[countName],
    });
  };
  const offlineText = isOffline ? t('history.hub.offline') : undefined;

  return {
    calls: offlineText ?? formatFigure('calls', presence, ['onlineCount']),
    sensors: formatFigure('sensors', sensors, [
      'highCount',
      'lowCount',
      'staleCount',
      'sensorCount',
    ]),
    history: formatFigure('history', summary, ['missedCallCount']),
    cameras:
      offlineText ??
      formatFigure('cameras', cameras, ['recordingCount', 'availableCount']),
    albums: formatFigure('albums', summary, ['photoCount']),
    messages: formatFigure('messages', summary, ['showingMessageCount']),
  };
};
