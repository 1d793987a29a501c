import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateMember } from '@api/services/members';
import CareDetails from '@components/alerts/CareDetails';
import FormSheet from '@components/FormSheet';
import { Button, Notice, SectionLabel } from '@components/ui';
import { buildNameField, buildPhoneNumberField } from '@utils/textFields';

const CareSection = ({ patient }) => {
  const { t } = useTranslation();
  const updateMember = useUpdateMember();
  const [isEditing, setIsEditing] = useState(false);
  const hasDetails = Boolean(
    patient.address || patient.phoneNumber || patient.entryNotes,
  );

  const fields = [
    buildNameField({ label: t('people.invite.name') }),
    {
      name: 'address',
      label: t('alerts.care.address'),
      maxLength: 300,
      multiline: true,
    },
    buildPhoneNumberField({ label: t('alerts.care.phoneNumber') }),
    {
      name: 'entryNotes',
      label: t('alerts.care.entryNotes'),
      hint: t('admin.patient.entryNotesHint'),
      maxLength: 500,
      multiline: true,
    },
  ];

  return (
    <>
      <SectionLabel>{t('admin.patient.care')}</SectionLabel>
      {hasDetails ? (
        <CareDetails patientId={patient.id} />
      ) : (
        <Notice
          tone="warning"
          icon="map-marker-alert"
          title={t('admin.patient.noCareTitle')}
          message={t('admin.patient.noCareMessage')}
        />
      )}
      <Button
        icon="pencil"
        label={t('admin.patient.editCare')}
        variant="tinted"
        size="small"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <FormSheet
          title={t('admin.patient.care')}
          subtitle={t('admin.patient.careHint')}
          record={patient}
          fields={fields}
          onSave={changes =>
            updateMember.mutateAsync({ memberId: patient.id, ...changes })
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default CareSection;
