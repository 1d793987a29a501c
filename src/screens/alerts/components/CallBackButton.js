import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useIsConnected } from '@store/connectionStore';

const CallBackButton = ({ alert, ...buttonProps }) => {
  const { t } = useTranslation();
  const { callPatientBack } = useControllers().alert;
  const isConnected = useIsConnected();
  const { mutate, isPending } = useMutation({
    mutationFn: () => callPatientBack(alert.id),
  });
  return (
    <Button
      label={t('alerts.callBack')}
      icon="video"
      disabled={!isConnected}
      isLoading={isPending}
      onPress={() => mutate()}
      {...buttonProps}
    />
  );
};

export default CallBackButton;
