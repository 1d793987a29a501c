import moment from 'moment';
import { colors, radii, spacing } from '@theme';

const INPUT_STYLE = {
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.md,
  font: '16px system-ui',
  padding: spacing.lg,
};

const formatInputValue = date => moment(date).format(moment.HTML5_FMT.DATE);

const DatePicker = ({ value, maximumDate, onSelect }) => (
  <input
    type="date"
    data-testid="date-picker"
    required
    // A partly typed year, such as 0020, is below the minimum.
    min="1970-01-01"
    max={formatInputValue(maximumDate)}
    defaultValue={formatInputValue(value)}
    onChange={({ target }) =>
      target.validity.valid && onSelect(moment(target.value).toDate())
    }
    style={INPUT_STYLE}
  />
);

export const createDatePickerStandIn = () => ({ DatePicker });
