import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui';
import { openDialer } from './careLinks';

/** Starts an ordinary phone call. `onDialed` runs only if the dialer opened. */
const PhoneButton = ({ phoneNumber, onDialed, ...buttonProps }) => {
  const { t } = useTranslation();
  const dialNumber = async () => {
    if (await openDialer(phoneNumber)) {
      onDialed?.();
    }
  };
  return (
    <Button
      label={t('alerts.phone')}
      icon="phone"
      onPress={dialNumber}
      {...buttonProps}
    />
  );
};

export default PhoneButton;
