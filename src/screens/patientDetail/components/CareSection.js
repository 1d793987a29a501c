import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
    buildNameField({ label: t('people.invite.name'), icon: 'account-outline' }),
    {
      name: 'address',
      label: t('alerts.care.address'),
      icon: 'map-marker-outline',
      maxLength: 300,
      multiline: true,
      inputStyle: styles.shortInput,
    },
    buildPhoneNumberField({
      label: t('alerts.care.phoneNumber'),
      icon: 'phone-outline',
    }),
    {
      name: 'entryNotes',
      label: t('alerts.care.entryNotes'),
      hint: t('admin.patient.entryNotesHint'),
      icon: 'key-outline',
      maxLength: 500,
      multiline: true,
      inputStyle: styles.shortInput,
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

const styles = StyleSheet.create({
  shortInput: { minHeight: 68 },
});

export default CareSection;
