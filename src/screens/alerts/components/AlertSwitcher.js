import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { colors, radii, sizes, spacing } from '@theme';
import { ALERT_ICONS } from '@utils/alertText';
import { getShortName } from '@utils/names';

// Two tabs fit a small phone, and the edge of a third shows that the row scrolls.
const MIN_TAB_WIDTH = 140;

const AlertTab = ({ alert, isSelected, onPress }) => {
  const color = isSelected ? 'text' : 'onDark';
  const name = getShortName(alert.patientName);
  return (
    <Touchable
      isOnDark
      role="tab"
      accessibilityLabel={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={ALERT_ICONS[alert.kind]} size={20} color={color} />
      <Typography
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Typography>
    </Touchable>
  );
};

/** One tab for each alert that is sounding. */
const AlertSwitcher = ({ alerts, selectedId, onSelect }) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={styles.switcher}
    contentContainerStyle={styles.tabs}
  >
    {alerts.map(alert => (
      <AlertTab
        key={alert.id}
        alert={alert}
        isSelected={alert.id === selectedId}
        onPress={() => onSelect(alert.id)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  switcher: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  tab: {
    alignItems: 'center',
    backgroundColor: colors.darkControl,
    borderRadius: radii.md,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    width: MIN_TAB_WIDTH,
  },
  selectedTab: { backgroundColor: colors.surface },
  name: { flexShrink: 1 },
});

export default AlertSwitcher;
