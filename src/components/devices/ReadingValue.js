import { Typography } from '../ui';

const ReadingValue = ({ value, unit }) => (
  <Typography color="textMuted">
    <Typography variant="display">{value}</Typography> {unit}
  </Typography>
);

export default ReadingValue;
