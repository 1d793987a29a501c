import BottomSheet from './BottomSheet';
import CheckRow from './CheckRow';
import ListGroup from './ListGroup';

/** A sheet that picks one of `options` ({value, label, subtitle?, icon?, tone?}) and closes. */
const OptionSheet = ({ options, value, onChange, onClose, ...sheetProps }) => {
  const selectOption = option => {
    onClose();
    onChange(option.value);
  };

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <ListGroup role="radiogroup">
        {options.map(option => (
          <CheckRow
            key={option.value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            tone={option.tone}
            isChecked={option.value === value}
            hasPreferredFocus={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
};

export default OptionSheet;
