import { useTranslation } from 'react-i18next';
import { useGroup } from '@api/services/groups';
import { preventLineBreaks } from '@utils/lineBreaks';

/** Returns the sentence that tells an offline patient how to get help, with the group's number if it has one. */
export const useOfflineAdvice = () => {
  const { t } = useTranslation();
  const phoneNumber = useGroup().data?.phoneNumber;
  return phoneNumber
    ? t('patient.home.offlineWithNumber', {
        phoneNumber: preventLineBreaks(phoneNumber),
      })
    : t('patient.home.offline');
};
