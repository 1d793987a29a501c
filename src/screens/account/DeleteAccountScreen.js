import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '@api/services/auth';
import LastAdminNotice from '@components/account/LastAdminNotice';
import {
  Button,
  Card,
  FormError,
  ListGroup,
  ListRow,
  Screen,
} from '@components/ui';
import { useMembership } from '@hooks/useMembership';
import { requestConfirmation } from '@store/dialogStore';
import { useCurrentMember } from '@store/sessionStore';
import { showToast } from '@store/toastStore';
import { createSubmitHandler } from '@utils/forms';
import CurrentPasswordField from './components/CurrentPasswordField';

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const isInGroup = Boolean(useCurrentMember());
  const { isLastAdmin, isOnlyMember } = useMembership();
  const deleteAccount = useDeleteAccount();
  const form = useForm({ defaultValues: { password: '' } });
  const isGroupKept = isInGroup && !isOnlyMember;

  const confirmDeletion = async values => {
    const isConfirmed = await requestConfirmation({
      icon: 'account-remove',
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount.mutateAsync(values);
      showToast(t('account.deletion.done'));
    }
  };
  const submit = createSubmitHandler(form, confirmDeletion, {
    wrong_password: 'password',
  });

  const renderEffect = (name, icon, tone) => (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`account.deletion.effects.${name}.title`)}
      subtitle={t(`account.deletion.effects.${name}.detail`)}
    />
  );

  return (
    <Screen
      title={t('settings.rows.deleteAccount')}
      width="form"
      aside={
        <ListGroup>
          {renderEffect('account', 'account-remove', 'danger')}
          {isOnlyMember && renderEffect('group', 'delete-forever', 'danger')}
          {isGroupKept && renderEffect('alerts', 'bell-off', 'warning')}
          {isGroupKept && renderEffect('history', 'history', 'neutral')}
        </ListGroup>
      }
    >
      {isLastAdmin ? (
        <LastAdminNotice />
      ) : (
        <Card isForm>
          <CurrentPasswordField
            control={form.control}
            name="password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <FormError control={form.control} />
          <Button
            label={t('account.deletion.submit')}
            variant="danger"
            isLoading={deleteAccount.isPending}
            onPress={submit}
          />
        </Card>
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
