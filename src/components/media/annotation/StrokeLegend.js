import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

const ROLES = ['staff', 'patient'];

const StrokeLegend = ({ strokeColors }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {ROLES.map(role => (
        <View key={role} style={styles.entry}>
          <View
            style={[styles.swatch, { backgroundColor: strokeColors[role] }]}
          />
          <Typography variant="caption" color="onDark">
            {t(`people.role.${role}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  entry: {
    alignItems: 'center',
    backgroundColor: colors.darkControl,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  swatch: {
    borderColor: colors.onDark,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    height: 14,
    width: 14,
  },
});

export default StrokeLegend;
