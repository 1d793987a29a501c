import { useTranslation } from 'react-i18next';
import { invalidateResource } from '@api/useResourceMutation';
import SessionList from '@components/account/SessionList';
import { Notice, Screen, Typography } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';

const SignedInDevicesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const member = useCurrentMember();

  return (
    <Screen
      title={t('settings.rows.signedInDevices')}
      onRefresh={() => invalidateResource('sessions')}
    >
      <Typography color="textMuted">
        {t('account.sessions.explanation')}
      </Typography>
      <SessionList memberId={member.id} />
      <Notice
        icon="shield-lock-outline"
        title={t('account.sessions.unknownTitle')}
        message={t('account.sessions.unknownMessage')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </Screen>
  );
};

export default SignedInDevicesScreen;
