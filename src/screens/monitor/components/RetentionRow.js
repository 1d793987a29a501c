import { useTranslation } from 'react-i18next';
import { useSetRetentionDays } from '@api/services/recordings';
import OptionRow from '@components/settings/OptionRow';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';

const RETENTION_DAYS = [7, 30, 90, 365];

/** `retentionDays` is null while recordings are kept indefinitely. */
const RetentionRow = ({ retentionDays }) => {
  const { t } = useTranslation();
  const { mutateAsync } = useSetRetentionDays();

  const confirmDeletion = days =>
    requestConfirmation({
      icon: 'trash-can-outline',
      title: t('monitor.retention.confirmTitle', { days }),
      message: t('monitor.retention.confirmMessage'),
      confirmLabel: t('monitor.retention.confirm', { days }),
      isDestructive: true,
    });

  const changeRetention = async days => {
    const isShorter = (days ?? Infinity) < (retentionDays ?? Infinity);
    if (!isShorter || (await confirmDeletion(days))) {
      mutateAsync(days).catch(showErrorToast);
    }
  };

  return (
    <OptionRow
      icon="calendar-clock"
      title={t('monitor.retention.title')}
      description={t('monitor.retention.description')}
      options={[
        { value: null, label: t('monitor.retention.indefinite') },
        ...RETENTION_DAYS.map(days => ({
          value: days,
          label: t('monitor.retention.days', { days }),
        })),
      ]}
      value={retentionDays}
      onChange={changeRetention}
    />
  );
};

export default RetentionRow;
