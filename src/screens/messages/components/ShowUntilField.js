import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChip, Typography } from '@components/ui';
import { spacing } from '@theme';
import { formatDateTime } from '@utils/time';
import { computeShowUntil, SHOW_PERIODS } from '../showUntil';

const ShowUntilField = ({ control, name }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  return (
    <View style={styles.field}>
      <Typography variant="label">{t('media.compose.periodLabel')}</Typography>
      <View style={styles.chips}>
        {SHOW_PERIODS.map(period => (
          <FilterChip
            key={period}
            label={t(`media.compose.periods.${period}`)}
            isSelected={period === field.value}
            onPress={() => field.onChange(period)}
          />
        ))}
      </View>
      <Typography variant="small" color="textMuted" aria-live="polite">
        {t('media.compose.periodHint', {
          time: formatDateTime(computeShowUntil(field.value)),
        })}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.sm },
  chips: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
  },
});

export default ShowUntilField;
