import { StyleSheet, View } from 'react-native';

import { spacing } from '@theme';

import { Avatar, Typography } from '../ui';

const PatientHeading = ({ patient }) => (
  <View style={styles.heading}>
    <Avatar member={patient} size={36} />
    <Typography
      role="heading"
      variant="heading"
      numberOfLines={2}
      style={styles.name}
    >
      {patient.displayName}
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});

export default PatientHeading;
