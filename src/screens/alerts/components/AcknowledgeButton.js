import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@components/ui';
import { useControllers } from '@hooks/useControllers';

const AcknowledgeButton = ({ alert, ...buttonProps }) => {
  const { t } = useTranslation();
  const { acknowledgeAlert } = useControllers().alert;
  const { mutate, isPending } = useMutation({
    mutationFn: () => acknowledgeAlert(alert.id),
  });
  return (
    <Button
      label={t('alerts.acknowledge')}
      icon="check-bold"
      isLoading={isPending}
      onPress={() => mutate()}
      {...buttonProps}
    />
  );
};

export default AcknowledgeButton;
