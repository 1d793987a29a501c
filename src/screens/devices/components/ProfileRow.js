import { useTranslation } from 'react-i18next';

import OptionRow from '@components/settings/OptionRow';
import { DEVICE_TYPES } from '@utils/devices';

/** Chooses among the EnOcean profiles of a device `type`. */
const ProfileRow = ({ type, value, ...rowProps }) => {
  const { t } = useTranslation();
  const profiles = new Set([
    null,
    ...DEVICE_TYPES[type].enoceanProfiles,
    value,
  ]);

  return (
    <OptionRow
      icon="radio-tower"
      title={t('devices.form.profile')}
      description={t('devices.form.profileHint')}
      options={[...profiles].map(profile => ({
        value: profile,
        label: profile ?? t('devices.form.noProfile'),
      }))}
      value={value}
      {...rowProps}
    />
  );
};

export default ProfileRow;
