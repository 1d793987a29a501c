import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CareDetails from '@components/alerts/CareDetails';
import { BottomSheet, IconTile } from '@components/ui';
import { isPatient } from '@utils/roles';
import CallBar from './CallBar';

/** Gives the responder the patient's address without leaving the call, for example for an ambulance. */
const EmergencyBar = ({ call }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const patient = call.participants.find(isPatient);

  return (
    <>
      <CallBar
        leading={
          <IconTile isFilled icon="alarm-light" tone="danger" size={36} />
        }
        text={t('calls.incoming.emergencyCall')}
        actionLabel={t('alerts.care.address')}
        onAction={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        name={patient.displayName}
      >
        <CareDetails patientId={patient.memberId} />
      </BottomSheet>
    </>
  );
};

export default EmergencyBar;
