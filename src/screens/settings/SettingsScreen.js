import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroup } from '@api/services/groups';
import RemoveMemberRow from '@components/account/RemoveMemberRow';
import CallSettings from '@components/settings/CallSettings';
import DisplaySettings from '@components/settings/DisplaySettings';
import SignOutRow from '@components/settings/SignOutRow';
import {
  Avatar,
  Card,
  Icon,
  ListGroup,
  ListRow,
  NameText,
  Screen,
  SectionLabel,
  Typography,
} from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useSessionStore } from '@store/sessionStore';
import { spacing } from '@theme';
import ConfirmationNotice from './components/ConfirmationNotice';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { member, account } = useSessionStore();
  const { hasLargeText } = useLayout();
  const groupName = useGroup().data?.name;

  return (
    <Screen
      title={t('common.tabs.Settings')}
      eyebrow={groupName ?? t('common.appName')}
    >
      <Card
        accessibilityHint={t('settings.profileHint')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.identity}
        testID="identity-card"
      >
        {!hasLargeText && <Avatar member={member} size={64} />}
        <View style={styles.identityTexts}>
          <NameText
            variant="heading"
            name={member.displayName}
            numberOfLines={3}
          />
          <Typography variant="small" color="textMuted" numberOfLines={1}>
            {account.email}
          </Typography>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
      {!account.isEmailConfirmed && (
        <ConfirmationNotice email={account.email} />
      )}
      {member.isAdmin && (
        <ListGroup>
          <ListRow
            icon="shield-account"
            title={t('settings.rows.admin')}
            subtitle={t('settings.rows.adminHint')}
            onPress={() => navigation.navigate('Admin')}
          />
        </ListGroup>
      )}

      <SectionLabel>{t('settings.sections.calls')}</SectionLabel>
      <CallSettings>
        <ListRow
          icon="bell-badge"
          tone="success"
          title={t('push.reachability.title')}
          subtitle={t('settings.rows.reachabilityHint')}
          onPress={() => navigation.navigate('Reachability')}
        />
      </CallSettings>

      <SectionLabel>{t('settings.sections.display')}</SectionLabel>
      <DisplaySettings />

      <SectionLabel>{t('settings.sections.account')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="devices"
          title={t('settings.rows.signedInDevices')}
          onPress={() => navigation.navigate('SignedInDevices')}
        />
        <ListRow
          icon="lock-reset"
          title={t('settings.rows.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow warning={t('settings.signOut.warning')} />
        {!member.isAdmin && <RemoveMemberRow member={member} isSelf />}
        <ListRow
          icon="account-remove"
          title={t('settings.rows.deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: spacing.md,
  },
  identityTexts: { flex: 1 },
});

export default SettingsScreen;
