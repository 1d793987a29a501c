import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Card, IconTile, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';

const SERVICES = [
  { name: 'calls', routeName: 'People', icon: 'video', tone: 'primary' },
  {
    name: 'sensors',
    routeName: 'Sensors',
    icon: 'heart-pulse',
    tone: 'warning',
  },
  { name: 'history', routeName: 'History', icon: 'history', tone: 'held' },
  { name: 'cameras', routeName: 'Monitor', icon: 'cctv', tone: 'success' },
  {
    name: 'albums',
    routeName: 'Albums',
    icon: 'image-multiple',
    tone: 'primary',
  },
  {
    name: 'messages',
    routeName: 'Messages',
    icon: 'message-text',
    tone: 'danger',
  },
];
const BASIS_BY_COLUMN_COUNT = { 1: '100%', 2: '40%', 3: '30%' };
// In a shorter window, smaller tiles keep all six services in view.
const MIN_FULL_TILE_WINDOW_HEIGHT = 760;

/** A tile without an entry in `figures` describes its service instead. */
const ServiceGrid = ({ figures }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, isLandscape, isShort, hasLargeText } = useLayout();
  const columnCount = (isLandscape ? 3 : 2) - (hasLargeText ? 1 : 0);
  const isDense = height < MIN_FULL_TILE_WINDOW_HEIGHT;
  const hasInlineIcon = isShort || hasLargeText;

  return (
    <View style={styles.grid}>
      {SERVICES.map(({ name, routeName, icon, tone }) => (
        <Card
          key={name}
          onPress={() => navigation.navigate(routeName)}
          style={[
            styles.tile,
            isDense && styles.denseTile,
            hasInlineIcon && styles.inlineTile,
            { flexBasis: BASIS_BY_COLUMN_COUNT[columnCount] },
          ]}
          testID={`service-${name}`}
        >
          <IconTile icon={icon} tone={tone} size={isDense ? 36 : 48} />
          <View style={styles.texts}>
            <Typography variant="heading">
              {t(`history.services.${name}.title`)}
            </Typography>
            <Typography variant="small" color="textMuted">
              {figures[name] ?? t(`history.services.${name}.description`)}
            </Typography>
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, gap: spacing.lg },
  denseTile: { gap: spacing.xs, paddingVertical: 10 },
  inlineTile: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: { flexShrink: 1 },
});

export default ServiceGrid;
