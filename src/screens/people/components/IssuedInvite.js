import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGroup } from '@api/services/groups';
import { useMember } from '@api/services/members';
import NumberedStep from '@components/NumberedStep';
import {
  Button,
  Card,
  Notice,
  Screen,
  SectionLabel,
  Typography,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { showErrorToast } from '@store/toastStore';
import { spacing } from '@theme';
import { getShortName } from '@utils/names';
import { formatShortDate } from '@utils/time';

const STEPS = ['open', 'choose', 'enter'];

/** Shows a new code with the steps to redeem it. The server cannot show the code again. */
const IssuedInvite = ({ code, invite, patientName, isNewPatient, onDone }) => {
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

  const codeCard = (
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
  );

  return (
    <Screen
      title={t('people.issued.title')}
      width="form"
      aside={codeCard}
      footer={
        <Button label={t('common.done')} variant="tinted" onPress={onDone} />
      }
    >
      {invite.email && (
        <Notice
          tone="success"
          message={t('people.issued.mailSent', { email: invite.email })}
        />
      )}
      {isNewPatient && isOnline && (
        <Notice tone="success" title={t('people.issued.connected', values)} />
      )}
      <SectionLabel>{t('people.issued.nextSteps')}</SectionLabel>
      <Card>
        {STEPS.map((step, index) => (
          <NumberedStep key={step} number={index + 1}>
            {t(`people.issued.${invite.role}.${step}`, values)}
          </NumberedStep>
        ))}
      </Card>
    </Screen>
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
});

export default IssuedInvite;
