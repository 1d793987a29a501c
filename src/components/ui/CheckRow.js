import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

const CheckRow = ({ isChecked, role = 'radio', ...rowProps }) => (
  <ListRow
    role={role}
    aria-checked={isChecked}
    trailing={
      isChecked ? (
        <Icon name={ICONS[role].checked} color="primary" />
      ) : (
        <Icon name={ICONS[role].unchecked} color="inputBorder" />
      )
    }
    {...rowProps}
  />
);

export default CheckRow;
