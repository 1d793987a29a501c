import { useTranslation } from 'react-i18next';
import { ListRow, StatusChip } from '@components/ui';
import { usePermission } from '@hooks/usePermission';

const CHIP_BY_STATUS = {
  granted: { icon: 'check-circle', tone: 'success' },
  denied: { icon: 'alert', tone: 'warning' },
  blocked: { icon: 'alert', tone: 'warning' },
  unavailable: { icon: 'minus-circle', tone: 'neutral' },
};

const PermissionRow = ({ name, icon }) => {
  const { t } = useTranslation();
  const { status, isRefused, requestPermission } = usePermission(name);

  return (
    <ListRow
      icon={icon}
      title={t(`patient.setup.permission.${name}`)}
      subtitle={isRefused ? t('patient.setup.allowHint') : undefined}
      trailing={
        status && (
          <StatusChip
            label={t(`patient.setup.permissionStatus.${status}`)}
            {...CHIP_BY_STATUS[status]}
          />
        )
      }
      onPress={isRefused ? requestPermission : undefined}
    />
  );
};

export default PermissionRow;
