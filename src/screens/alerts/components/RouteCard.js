import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberList } from '@api/services/members';
import { Card, ListRow, StatusChip, Typography } from '@components/ui';
import { spacing } from '@theme';
import { ALERT_ICONS } from '@utils/alertText';

const RouteCard = ({ nurseRoute, onPress }) => {
  const { t } = useTranslation();
  const members = useMemberList().data ?? [];
  const { staffIds, needsReview } = nurseRoute;

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        name={nurseRoute.patientName}
        subtitle={nurseRoute.deviceLabel}
        icon={needsReview ? 'alert' : ALERT_ICONS.nurseCall}
        tone={needsReview ? 'warning' : 'primary'}
        hasChevron
        style={styles.header}
      />
      <View style={styles.recipients}>
        {staffIds.length === 0 && (
          <StatusChip
            icon="account-group"
            label={t('alerts.routing.everyone')}
          />
        )}
        {members
          .filter(({ id }) => staffIds.includes(id))
          .map(({ id, displayName }) => (
            <StatusChip
              key={id}
              icon="account"
              tone="primary"
              label={displayName}
            />
          ))}
      </View>
      {needsReview && (
        <Typography variant="small" color="warning">
          {t('alerts.routing.needsReview')}
        </Typography>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  header: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  recipients: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default RouteCard;
