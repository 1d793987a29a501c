import { Typography } from '@components/ui';

/** The react-hook-form error of a field that is a ListRow. */
const RowError = ({ error }) =>
  error ? (
    <Typography role="alert" variant="label" color="danger">
      {error.message}
    </Typography>
  ) : null;

export default RowError;
