import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { BottomSheet, Button, ListGroup, ListRow } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { spacing } from '@theme';
import { formatDate } from '@utils/time';
import { ALL_DATES, setRangeBound } from '../dateRanges';

const ICON_BY_BOUND = { from: 'calendar-start', to: 'calendar-end' };

const formatIsoDate = time => moment(time).format(moment.HTML5_FMT.DATE);

const resolveBounds = ({ days = 1, from, to }) => ({
  from: from ?? formatIsoDate(moment().subtract(days - 1, 'days')),
  to: to ?? formatIsoDate(moment()),
});

const DateRangeSheet = ({ initialRange, onChange, onClose }) => {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useAdapters().datePicker;
  const [range, setRange] = useState(() => resolveBounds(initialRange));
  const [editedBound, setEditedBound] = useState(null);

  const closePicker = useCallback(() => setEditedBound(null), []);
  const selectDate = useCallback(
    date => {
      closePicker();
      setRange(current =>
        setRangeBound(current, editedBound, formatIsoDate(date)),
      );
    },
    [closePicker, editedBound],
  );
  const applyRange = nextRange => {
    onClose();
    onChange(nextRange);
  };

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('history.filter.chooseDates')}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('history.filter.allDates')}
            variant="tinted"
            onPress={() => applyRange(ALL_DATES)}
            style={styles.button}
          />
          <Button
            label={t('history.filter.apply')}
            onPress={() => applyRange(range)}
            style={styles.button}
          />
        </View>
      }
    >
      <ListGroup>
        {Object.entries(ICON_BY_BOUND).map(([bound, icon]) => (
          <ListRow
            key={bound}
            icon={icon}
            tone={editedBound && editedBound !== bound ? 'neutral' : 'primary'}
            title={t(`history.filter.${bound}`)}
            subtitle={formatDate(range[bound])}
            aria-expanded={editedBound === bound}
            onPress={() => setEditedBound(editedBound === bound ? null : bound)}
          />
        ))}
      </ListGroup>
      {editedBound && (
        <DatePicker
          key={editedBound}
          value={moment(range[editedBound]).toDate()}
          // The group's date can be one day ahead of the device's.
          maximumDate={moment().add(1, 'day').toDate()}
          locale={i18n.language}
          onSelect={selectDate}
          onDismiss={closePicker}
        />
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default DateRangeSheet;
