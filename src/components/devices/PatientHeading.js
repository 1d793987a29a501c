import { StyleSheet, View } from 'react-native';

import { spacing } from '@theme';

import { Avatar, NameText } from '../ui';

const PatientHeading = ({ patient }) => (
  <View style={styles.heading}>
    <Avatar member={patient} size={36} />
    <View style={styles.name}>
      <NameText
        role="heading"
        variant="heading"
        name={patient.displayName}
        numberOfLines={3}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});

export default PatientHeading;
