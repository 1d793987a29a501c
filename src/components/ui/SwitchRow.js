import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

const SwitchRow = ({ isOn, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    trailing={<SwitchIndicator isOn={isOn} />}
    {...rowProps}
  />
);

export default SwitchRow;
