import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit, Icon, PulseRings, Typography } from '@components/ui';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { colors, radii, spacing } from '@theme';
import {
  ALERT_ICONS,
  formatAlertHeadline,
  formatAlertSource,
  formatCallStatus,
} from '@utils/alertText';
import { preventWordBreaks } from '@utils/lineBreaks';
import PatientAvatar from './PatientAvatar';
import WaitingTime from './WaitingTime';

const AVATAR_SIZE = 80;

/** Who pressed which button, how long ago, and why there is no call. Its text scaling is limited to keep the address in view. */
const AlertHero = ({ alert, hasAvatar, style }) => {
  const { t } = useTranslation();
  useVoiceOverAnnouncement(formatAlertHeadline(alert));
  return (
    <FontScaleLimit>
      <View style={[styles.hero, style]}>
        <View style={styles.pill}>
          <Icon name={ALERT_ICONS[alert.kind]} size={18} color="onDark" />
          <Typography variant="bodyStrong" color="onDark">
            {t(`alerts.kind.${alert.kind}`)} ·
          </Typography>
          <WaitingTime alert={alert} variant="bodyStrong" color="onDark" />
        </View>
        {hasAvatar && (
          <PulseRings size={AVATAR_SIZE}>
            <PatientAvatar alert={alert} size={AVATAR_SIZE} />
          </PulseRings>
        )}
        <View role="alert" aria-live="assertive" style={styles.texts}>
          <Typography
            role="heading"
            aria-label={alert.patientName}
            variant={hasAvatar ? 'title' : 'titleSmall'}
            color="onDark"
            align="center"
          >
            {preventWordBreaks(alert.patientName)}
          </Typography>
          <Typography variant="subheading" color="onDark" align="center">
            {formatAlertSource(alert)}
          </Typography>
          <Typography color="onDark" align="center">
            {formatCallStatus(alert)}
          </Typography>
        </View>
      </View>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.darkControl,
    borderRadius: radii.xl,
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});

export default AlertHero;
