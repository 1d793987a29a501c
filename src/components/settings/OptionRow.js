import { useState } from 'react';
import { ListRow, OptionSheet } from '../ui';

/** A row that shows the chosen option and opens a sheet of `options`. */
const OptionRow = ({
  title,
  description,
  options,
  value,
  onChange,
  ...rowProps
}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={description}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default OptionRow;
