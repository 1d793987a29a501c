import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMember } from '@api/services/members';
import MemberPickerSheet from '@components/MemberPickerSheet';
import { Avatar, ListRow } from '@components/ui';

import { isPatient } from '@utils/roles';
import RowError from './RowError';

const PatientField = ({ control }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'patientId',
    rules: { required: t('devices.form.choosePatient') },
  });
  // The form focuses its first invalid field, and this row may be scrolled out of view.
  useImperativeHandle(field.ref, () => ({ focus: () => setIsOpen(true) }), []);
  const patient = useMember(field.value).data;
  const selectPatient = ({ id }) => {
    setIsOpen(false);
    field.onChange(id);
  };

  return (
    <>
      <ListRow
        icon={patient ? undefined : 'account-question'}
        leading={patient && <Avatar member={patient} size={40} />}
        title={patient?.displayName ?? t('devices.form.patient')}
        onPress={() => setIsOpen(true)}
      >
        <RowError error={fieldState.error} />
      </ListRow>
      <MemberPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('devices.form.patient')}
        filter={isPatient}
        selectedIds={[field.value]}
        onSelect={selectPatient}
      />
    </>
  );
};

export default PatientField;
