import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import { refreshQueries } from '@api/queryClient';
import { useGroupSummary } from '@api/services/history';
import { Screen } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWeekdayDate } from '@utils/time';
import ConferenceLink from './components/ConferenceLink';
import ServiceGrid from './components/ServiceGrid';
import TodaySummary from './components/TodaySummary';
import { useServiceFigures } from './useServiceFigures';

const ServicesScreen = () => {
  const { t } = useTranslation();
  const now = useNow();
  const summaryQuery = useGroupSummary({ enabled: useIsFocused() });
  const figures = useServiceFigures(summaryQuery.data);

  return (
    <Screen
      title={t('common.tabs.Services')}
      eyebrow={formatWeekdayDate(now)}
      onRefresh={() => refreshQueries()}
    >
      <TodaySummary query={summaryQuery} />
      <ServiceGrid figures={figures} />
      <ConferenceLink />
    </Screen>
  );
};

export default ServicesScreen;
