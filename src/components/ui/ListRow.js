import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { radii, spacing } from '@theme';
import { estimateLongestWordEm } from '@utils/lineBreaks';
import Icon from './Icon';
import IconTile from './IconTile';
import NameText from './NameText';
import Touchable from './Touchable';
import Typography from './Typography';

// The longest word that fits between an avatar and a status chip on a phone.
const MAX_WORD_EM_BESIDE_CHIP = 7;

/**
 * `name` replaces `title` in a person's row. With large text it also takes the width of `leading`.
 * `trailing` is a fixed-size icon or switch; `accessory` is a chip or captioned button. With large text,
 * a text `value` and `accessory` move below the subtitle, where children go, and `icon` is left out.
 * `statusChip` is an accessory that moves to the subtitle's line on a narrow phone or below a long name.
 */
const ListRow = ({
  title,
  name,
  subtitle,
  value,
  icon,
  tone = 'primary',
  leading,
  trailing,
  statusChip,
  accessory = statusChip,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !accessory && !isDestructive,
  style,
  children,
  ...containerProps
}) => {
  const { hasLargeText, isLandscape, isNarrow } = useLayout();
  const hasLongName =
    !isLandscape && estimateLongestWordEm(name ?? '') > MAX_WORD_EM_BESIDE_CHIP;
  const needsFullWidth = hasLongName || (isNarrow && Boolean(subtitle));
  const isChipBelowTitle =
    Boolean(statusChip) && needsFullWidth && !hasLargeText;
  const hasLeading = !(name && hasLargeText);
  const isValueStacked = hasLargeText && typeof value !== 'number';
  const titleProps = {
    variant: 'subheading',
    color: isDestructive ? 'danger' : 'text',
    numberOfLines: hasLargeText ? undefined : 3,
  };
  const valueText = value !== undefined && (
    <Typography
      variant="small"
      color="textMuted"
      numberOfLines={2}
      style={!isValueStacked && styles.value}
    >
      {value}
    </Typography>
  );
  const accessoryView = accessory ? (
    <View style={hasLargeText ? styles.stackedAccessory : styles.trailing}>
      {accessory}
    </View>
  ) : null;

  const content = (
    <>
      {icon && !hasLargeText ? (
        <IconTile
          icon={icon}
          tone={isDestructive ? 'danger' : tone}
          size={40}
        />
      ) : (
        hasLeading && leading
      )}
      <View style={styles.texts}>
        {name ? (
          <NameText name={name} {...titleProps} />
        ) : (
          <Typography {...titleProps}>{title}</Typography>
        )}
        {subtitle || isChipBelowTitle ? (
          <View style={styles.subtitleLine}>
            <Typography variant="small" color="textMuted" style={styles.texts}>
              {subtitle}
            </Typography>
            {isChipBelowTitle && <View>{statusChip}</View>}
          </View>
        ) : null}
        {isValueStacked && valueText}
        {hasLargeText && accessoryView}
        {children}
      </View>
      {!isValueStacked && valueText}
      {!hasLargeText && !isChipBelowTitle && accessoryView}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && (
        <Icon name="chevron-right" color="textMuted" style={styles.chevron} />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      onPress={onPress}
      focusStyle={styles.focused}
      style={[styles.row, style]}
      {...containerProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...containerProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  focused: { outlineOffset: -4 },
  texts: { flex: 1 },
  subtitleLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  value: { maxWidth: '38%', textAlign: 'right' },
  trailing: { maxWidth: '50%' },
  stackedAccessory: { alignItems: 'flex-start', marginTop: spacing.xs },
  chevron: { marginHorizontal: -spacing.xs },
});

export default ListRow;
