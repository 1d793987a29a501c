import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormIntro from '@components/FormIntro';
import {
  Card,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  SegmentedControl,
} from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { usePendingInviteStore } from '@store/pendingInviteStore';
import { useSessionStore } from '@store/sessionStore';
import { getShortName } from '@utils/names';
import CreateGroupForm from './components/CreateGroupForm';
import JoinGroupForm from './components/JoinGroupForm';

const MODES = ['create', 'join'];

/** The home screen of an account that has no group yet. */
const GroupSetupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { session } = useControllers();
  const account = useSessionStore(state => state.account);
  const pendingCode = usePendingInviteStore(state => state.code);
  const [mode, setMode] = useState(pendingCode ? 'join' : 'create');
  const creationForm = useForm({ defaultValues: { name: '' } });
  const joinForm = useForm({
    defaultValues: { code: pendingCode, role: 'staff' },
  });

  return (
    <Screen
      title={t('auth.group.title')}
      eyebrow={t('auth.group.welcome', {
        name: getShortName(account.displayName),
      })}
      width="form"
      aside={<FormIntro icon="account-group" message={t('auth.group.intro')} />}
    >
      <Card isForm>
        <SegmentedControl
          options={MODES.map(value => ({
            value,
            label: t(`auth.group.mode.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'create' ? (
          <CreateGroupForm form={creationForm} />
        ) : (
          <JoinGroupForm form={joinForm} />
        )}
      </Card>
      <SectionLabel>{t('settings.sections.account')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('settings.signOut.action')}
          subtitle={account.email}
          hasChevron={false}
          onPress={() => session.signOut()}
        />
        <ListRow
          icon="account-remove"
          tone="neutral"
          title={t('settings.rows.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
};

export default GroupSetupScreen;
