import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroup } from '@api/services/groups';
import { useMember } from '@api/services/members';
import { Button, Card, Notice, SectionLabel, Typography } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { showErrorToast } from '@store/toastStore';
import { colors, radii, spacing } from '@theme';
import { getShortName } from '@utils/names';
import { formatShortDate } from '@utils/time';

const STEPS = ['open', 'choose', 'enter'];

/** Shows a new code with the steps to redeem it. The server cannot show the code again. */
const IssuedInvite = ({ code, invite, patientName, isNewPatient }) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const groupName = useGroup().data?.name ?? t('common.appName');
  const isOnline = useMember(invite.patientId).data?.presence === 'online';
  const values = {
    code,
    groupName,
    name: patientName && getShortName(patientName),
    date: formatShortDate(invite.expiresAt),
  };

  const shareCode = () =>
    sharing
      .shareText(t(`people.issued.${invite.role}.shareText`, values))
      .catch(showErrorToast);

  return (
    <>
      {invite.email && (
        <Notice
          tone="success"
          message={t('people.issued.mailSent', { email: invite.email })}
        />
      )}
      {isNewPatient && isOnline && (
        <Notice tone="success" title={t('people.issued.connected', values)} />
      )}
      <Card tone="primary" style={styles.codeCard}>
        <Typography variant="label" color="primary" align="center">
          {t(`people.issued.${invite.role}.label`, values)}
        </Typography>
        <Typography
          selectable
          variant="display"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.code}
          testID="invite-code"
        >
          {code}
        </Typography>
        <Typography variant="small" color="textMuted" align="center">
          {t('people.issued.validity', values)}
        </Typography>
        <Button
          label={t('people.issued.share')}
          icon="share-variant"
          size="small"
          onPress={shareCode}
          style={styles.shareButton}
        />
      </Card>
      <SectionLabel>{t('people.issued.nextSteps')}</SectionLabel>
      <Card>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Typography
                variant="label"
                color="primary"
                allowFontScaling={false}
              >
                {index + 1}
              </Typography>
            </View>
            <Typography style={styles.stepText}>
              {t(`people.issued.${invite.role}.${step}`, values)}
            </Typography>
          </View>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  codeCard: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  code: { letterSpacing: 2 },
  shareButton: { marginTop: spacing.sm },
  step: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  stepNumber: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radii.pill,
    height: 32,
    justifyContent: 'center',
    width: 32,
  },
  stepText: { flex: 1 },
});

export default IssuedInvite;
