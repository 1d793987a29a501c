import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import moment from 'moment';
import { useTimeZoneList, useUpdateGroup } from '@api/services/groups';
import {
  BottomSheet,
  CheckRow,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  SearchField,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { showErrorToast } from '@store/toastStore';
import { formatTime } from '@utils/time';
import { formatTimeZoneCity, formatUtcOffset } from '@utils/timeZones';
import { searchTimeZones } from '../timeZoneSearch';

const TimeZoneOptions = ({ value, onSelect }) => {
  const { t } = useTranslation();
  const { deviceInfo } = useAdapters();
  const query = useTimeZoneList();
  const [searchText, setSearchText] = useState('');
  const matches = searchTimeZones(query.data ?? [], searchText, [
    value,
    deviceInfo.getTimeZone(),
  ]);

  return (
    <>
      <SearchField
        placeholder={t('admin.timeZone.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState
        query={query}
        isEmpty={() => matches.length === 0}
        empty={
          <EmptyState
            icon="map-search"
            title={t('admin.timeZone.emptyTitle')}
            message={t('admin.timeZone.emptyMessage')}
            isCompact
          />
        }
        isCompact
      >
        {() => (
          <ListGroup role="radiogroup">
            {matches.map(({ name, utcOffsetMinutes }) => (
              <CheckRow
                key={name}
                title={formatTimeZoneCity(name)}
                subtitle={formatUtcOffset(utcOffsetMinutes)}
                value={formatTime(moment().utcOffset(utcOffsetMinutes))}
                isChecked={name === value}
                onPress={() => onSelect(name)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
};

const TimeZoneRow = ({ timeZone }) => {
  const { t } = useTranslation();
  const updateGroup = useUpdateGroup();
  const [isPicking, setIsPicking] = useState(false);
  const value = updateGroup.isPending
    ? updateGroup.variables.timeZone
    : timeZone;

  const selectTimeZone = name => {
    setIsPicking(false);
    updateGroup.mutateAsync({ timeZone: name }).catch(showErrorToast);
  };

  return (
    <>
      <ListRow
        icon="earth"
        title={t('admin.timeZone.title')}
        subtitle={formatTimeZoneCity(value)}
        onPress={() => setIsPicking(true)}
      />
      <BottomSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('admin.timeZone.title')}
        subtitle={t('admin.timeZone.hint')}
      >
        <TimeZoneOptions value={value} onSelect={selectTimeZone} />
      </BottomSheet>
    </>
  );
};

export default TimeZoneRow;
