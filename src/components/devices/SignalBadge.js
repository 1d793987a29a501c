import { StyleSheet, View } from 'react-native';

import { Icon, PulseRings } from '@components/ui';
import { radii, tones } from '@theme';

/** A filled circle that pulses while a radio signal is awaited, and has a still halo otherwise. */
const SignalBadge = ({ icon, tone, size, isPulsing = false }) => {
  const { foreground, background } = tones[tone];
  const circle = (
    <View
      style={[
        styles.circle,
        { backgroundColor: foreground, height: size, width: size },
      ]}
    >
      <Icon name={icon} size={size / 2} color="onDark" />
    </View>
  );

  return isPulsing ? (
    <PulseRings size={size} color={foreground}>
      {circle}
    </PulseRings>
  ) : (
    <View
      style={[
        styles.circle,
        { backgroundColor: background, padding: size / 4 },
      ]}
    >
      {circle}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
});

export default SignalBadge;
