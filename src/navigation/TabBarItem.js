import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

const TAB_ICONS = {
  People: 'account-group',
  Alerts: 'bell-ring',
  Services: 'view-grid',
  Settings: 'cog',
};
const MAX_BADGE_COUNT = 9;

const TabBarItem = ({ name, isSelected, badgeCount, onPress }) => {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={
        badgeCount > 0
          ? t('common.tabs.withBadge', { label, total: badgeCount })
          : label
      }
      onPress={onPress}
      style={styles.item}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        color={color}
      />
      <Typography
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Typography>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Typography
            variant="caption"
            color="onDark"
            align="center"
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flex: 1,
    justifyContent: 'center',
    minHeight: 54,
  },
  badge: {
    backgroundColor: colors.danger,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 2,
    left: '54%',
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    top: -1,
  },
});

export default TabBarItem;
