import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@components/ui';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import PatientInviteForm from './PatientInviteForm';
import StaffInviteForm from './StaffInviteForm';

const ROLES = ['patient', 'staff'];

const NewMemberForms = ({ initialRole = 'patient', onIssue }) => {
  const { t } = useTranslation();
  const [role, setRole] = useState(initialRole);
  const patientForm = useForm({ defaultValues: { displayName: '' } });
  const staffForm = useForm({ defaultValues: { email: '' } });
  useDiscardGuard(patientForm.formState.isDirty || staffForm.formState.isDirty);

  return (
    <>
      <SegmentedControl
        options={ROLES.map(value => ({
          value,
          label: t(`people.invite.role.${value}`),
        }))}
        value={role}
        onChange={setRole}
      />
      {role === 'patient' ? (
        <PatientInviteForm form={patientForm} onIssue={onIssue} />
      ) : (
        <StaffInviteForm form={staffForm} onIssue={onIssue} />
      )}
    </>
  );
};

export default NewMemberForms;
