import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@theme';
import { LIMITED_FONT_SCALE } from './FontScaleLimit';
import Touchable from './Touchable';
import Typography from './Typography';

const SegmentedControl = ({
  options,
  value,
  onChange,
  isOnDark = false,
  disabled,
  style,
}) => (
  <View
    role="tablist"
    style={[styles.track, isOnDark && styles.darkTrack, style]}
  >
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={isSelected}
          disabled={disabled}
          hitSlop={spacing.xs}
          isOnDark={isOnDark}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selectedSegment]}
        >
          <Typography
            variant="bodyStrong"
            color={isSelected || isOnDark ? 'onDark' : 'text'}
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {option.label}
          </Typography>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.lg,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  darkTrack: { backgroundColor: colors.darkControl },
  segment: {
    borderRadius: radii.md,
    flex: 1,
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.primary },
});

export default SegmentedControl;
