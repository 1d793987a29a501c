import { useTranslation } from 'react-i18next';
import { useUpdateMember } from '@api/services/members';
import { showErrorToast } from '@store/toastStore';
import OptionRow from './OptionRow';

const ICON_BY_CLOCK_STYLE = {
  digital: 'clock-digital',
  digitalDate: 'calendar-clock',
  analog: 'clock-outline',
};

const ClockStyleRow = ({ member }) => {
  const { t } = useTranslation();
  const updateMember = useUpdateMember();
  const options = Object.entries(ICON_BY_CLOCK_STYLE).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.clock.${value}`),
    subtitle: t(`settings.clockHint.${value}`),
  }));

  return (
    <OptionRow
      icon="clock"
      tone="held"
      title={t('settings.rows.clockStyle')}
      description={t(`settings.clockPurpose.${member.role}`)}
      options={options}
      value={
        updateMember.isPending
          ? updateMember.variables.clockStyle
          : member.clockStyle
      }
      onChange={clockStyle =>
        updateMember
          .mutateAsync({ memberId: member.id, clockStyle })
          .catch(showErrorToast)
      }
    />
  );
};

export default ClockStyleRow;
