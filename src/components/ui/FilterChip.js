import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@theme';
import { LIMITED_FONT_SCALE } from './FontScaleLimit';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const FilterChip = ({
  label,
  icon,
  isSelected = false,
  style,
  ...touchableProps
}) => {
  const color = isSelected ? 'primary' : 'textMuted';
  const iconName = icon ?? (isSelected ? 'check' : null);
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={6}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
      {...touchableProps}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <Typography
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
  selectedChip: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primaryBorder,
  },
  label: { flexShrink: 1 },
});

export default FilterChip;
