import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@components/ui';
import { spacing } from '@theme';
import { ALERT_ICONS } from '@utils/alertText';
import { getShortName } from '@utils/names';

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
      <Button
        key={alert.id}
        role="tab"
        aria-selected={alert.id === selectedId}
        label={getShortName(alert.patientName)}
        icon={ALERT_ICONS[alert.kind]}
        variant={alert.id === selectedId ? 'light' : 'translucent'}
        size="small"
        onPress={() => onSelect(alert.id)}
        style={styles.tab}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  switcher: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  tab: { flexGrow: 1 },
});

export default AlertSwitcher;
