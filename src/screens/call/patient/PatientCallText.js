import { StyleSheet } from 'react-native';
import { Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import CallHeading from '../components/CallHeading';

// A longer title would wrap at the largest size and push the button off a TV screen.
const MAX_DISPLAY_TITLE_LENGTH = 16;

const PatientCallText = ({ title, message }) => {
  const { isCompact } = useLayout();
  const wideTitleVariant =
    title.length > MAX_DISPLAY_TITLE_LENGTH ? 'patientTitle' : 'patientDisplay';
  return (
    <>
      <CallHeading
        text={title}
        style={styles.title}
        variant={isCompact ? 'patientHeading' : wideTitleVariant}
      />
      {message ? (
        <Typography
          variant={isCompact ? 'patientSmall' : 'patientBody'}
          color="onDark"
          align="center"
        >
          {message}
        </Typography>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  title: { fontWeight: '700' },
});

export default PatientCallText;
