import { useTranslation } from 'react-i18next';
import { usePermission } from '@hooks/usePermission';
import { ListRow, StatusChip } from '../ui';

const CHIP_BY_STATUS = {
  granted: { icon: 'check-circle', tone: 'success' },
  denied: { icon: 'alert', tone: 'warning' },
  blocked: { icon: 'alert', tone: 'warning' },
  unavailable: { icon: 'minus-circle', tone: 'neutral' },
};

const PermissionRow = ({ name, icon, tone }) => {
  const { t } = useTranslation();
  const { status, isRefused, requestPermission } = usePermission(name);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`settings.permission.name.${name}`)}
      subtitle={isRefused ? t('settings.permission.allowHint') : undefined}
      statusChip={
        status && (
          <StatusChip
            label={t(`settings.permission.status.${status}`)}
            {...CHIP_BY_STATUS[status]}
          />
        )
      }
      onPress={isRefused ? requestPermission : undefined}
    />
  );
};

export default PermissionRow;
