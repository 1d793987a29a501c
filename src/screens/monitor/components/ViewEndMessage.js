import { useTranslation } from 'react-i18next';
import DarkMessage from '@components/media/DarkMessage';
import { getErrorMessage } from '@utils/errors';

const REASON_ICONS = {
  stopped: 'pause',
  touched: 'gesture-tap',
  call: 'phone-ring',
  disconnected: 'cloud-off-outline',
  mediaFailed: 'cloud-off-outline',
};
const PERMANENT_REASONS = ['disabled', 'revoked'];

/** Says why a live view ended, or why the server refused it. */
const ViewEndMessage = ({ liveView: { endReason, error }, onRetry }) => {
  const { t } = useTranslation();
  return (
    <DarkMessage
      icon={REASON_ICONS[endReason] ?? 'video-off-outline'}
      title={
        error
          ? t('monitor.live.refused')
          : t(`monitor.endReasons.${endReason}.title`)
      }
      message={
        error
          ? getErrorMessage(error)
          : t(`monitor.endReasons.${endReason}.message`)
      }
      actionLabel={error ? t('common.retry') : t('monitor.live.watchAgain')}
      onAction={PERMANENT_REASONS.includes(endReason) ? undefined : onRetry}
    />
  );
};

export default ViewEndMessage;
