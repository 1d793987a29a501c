import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, NameText, StatusChip, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';

const STATUS_STYLES = {
  reachable: { icon: 'check-circle', tone: 'success' },
  restricted: { icon: 'clock-alert', tone: 'warning' },
  emailOnly: { icon: 'email', tone: 'warning' },
  notificationsOff: { icon: 'bell-off', tone: 'danger' },
  disconnected: { icon: 'cloud-off-outline', tone: 'danger' },
  signedOut: { icon: 'logout', tone: 'neutral' },
};

const StaffReachabilityRow = ({ member, status }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const isSelf = useCurrentMember()?.id === member.id;

  return (
    <View accessible style={styles.row} testID="reachability-row">
      {!hasLargeText && <Avatar member={member} size={40} />}
      <View style={styles.details}>
        <NameText variant="subheading" name={member.displayName} />
        <StatusChip
          {...STATUS_STYLES[status]}
          label={t(`push.staff.${status}.label`)}
        />
        {status !== 'reachable' && !isSelf && (
          <Typography variant="small" color="textMuted">
            {t(`push.staff.${status}.hint`)}
          </Typography>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: spacing.xs },
});

export default StaffReachabilityRow;
