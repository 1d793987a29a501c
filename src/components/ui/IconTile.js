import { StyleSheet, View } from 'react-native';
import { colors, tones } from '@theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'primary', size = 48, isFilled = false }) => {
  const { foreground, background } = tones[tone];
  const tileStyle = {
    backgroundColor: isFilled ? foreground : background,
    borderRadius: size * 0.29,
    height: size,
    width: size,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={isFilled ? colors.onDark : foreground}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
