import { useTranslation } from 'react-i18next';

import { useRevokeGatewayKey } from '@api/services/gatewayKeys';
import { Button, ListRow } from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast, showToast } from '@store/toastStore';
import { formatTimeAgo } from '@utils/time';

const GatewayKeyRow = ({ gatewayKey }) => {
  const { t } = useTranslation();
  const now = useServerNow();
  const revocation = useRevokeGatewayKey();
  const { id, label, lastUsedAt, secretSuffix } = gatewayKey;
  const usage = lastUsedAt
    ? t('devices.keys.used', { timeAgo: formatTimeAgo(lastUsedAt, now) })
    : t('devices.keys.unused');

  const revokeKey = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'key-remove',
      title: t('devices.keys.revokeTitle', { label }),
      message: t('devices.keys.revokeMessage'),
      confirmLabel: t('devices.keys.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revocation.mutateAsync(id);
      showToast(t('devices.keys.revoked'));
    }
  };

  return (
    <ListRow
      icon="router-wireless"
      tone={lastUsedAt ? 'success' : 'neutral'}
      title={label}
      subtitle={`${usage}\n${t('devices.keys.suffix', { suffix: secretSuffix })}`}
      accessory={
        <Button
          size="small"
          variant="dangerTinted"
          label={t('devices.keys.revoke')}
          accessibilityLabel={t('devices.keys.revokeLabel', { label })}
          isLoading={revocation.isPending}
          onPress={() => revokeKey().catch(showErrorToast)}
        />
      }
    />
  );
};

export default GatewayKeyRow;
