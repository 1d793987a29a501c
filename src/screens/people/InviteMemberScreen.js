import { useTranslation } from 'react-i18next';
import { useCreateInvite } from '@api/services/invites';
import { useMember } from '@api/services/members';
import { Button, EmptyState, Screen } from '@components/ui';
import { showErrorToast } from '@store/toastStore';
import IssuedInvite from './components/IssuedInvite';
import NewMemberForms from './components/NewMemberForms';

/** Issues a code for a new member or, given `patientId`, for a device of that patient. */
const InviteMemberScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { role, patientId } = route.params ?? {};
  const patientName = useMember(patientId).data?.displayName;
  const createInvite = useCreateInvite();

  if (createInvite.isSuccess) {
    return (
      <IssuedInvite
        {...createInvite.data}
        patientName={patientName ?? createInvite.variables.displayName}
        isNewPatient={!patientId}
        onDone={() => navigation.goBack()}
      />
    );
  }

  if (patientId) {
    const issueDeviceCode = () =>
      createInvite
        .mutateAsync({ role: 'patient', patientId })
        .catch(showErrorToast);
    return (
      <Screen
        title={t('people.invite.deviceTitle')}
        width="form"
        footer={
          <Button
            label={t('people.invite.submitCode')}
            isLoading={createInvite.isPending}
            onPress={issueDeviceCode}
          />
        }
      >
        <EmptyState
          icon="television"
          title={patientName}
          message={t('people.invite.deviceMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('people.invite.title')} width="form">
      <NewMemberForms initialRole={role} onIssue={createInvite.mutateAsync} />
    </Screen>
  );
};

export default InviteMemberScreen;
