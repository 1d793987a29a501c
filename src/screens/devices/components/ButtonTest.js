import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartTestMode, useStopTestMode } from '@api/services/devices';
import { Button, Notice } from '@components/ui';
import { showErrorToast } from '@store/toastStore';

import ButtonTestSheet from './ButtonTestSheet';

const ButtonTest = ({ device }) => {
  const { t } = useTranslation();
  const [deviceAtStart, setDeviceAtStart] = useState(null);
  const start = useStartTestMode(device.id);
  const stop = useStopTestMode(device.id);

  const startTest = () =>
    start
      .mutateAsync(undefined, {
        onSuccess: setDeviceAtStart,
      })
      .catch(showErrorToast);
  const stopTest = () => {
    setDeviceAtStart(null);
    stop.mutateAsync().catch(showErrorToast);
  };

  return (
    <>
      {!device.testedAt && (
        <Notice
          title={t('devices.test.untestedTitle')}
          message={t('devices.test.untested')}
        />
      )}
      <Button
        icon="gesture-tap-button"
        label={t('devices.test.start')}
        isLoading={start.isPending}
        onPress={startTest}
      />
      {deviceAtStart && (
        <ButtonTestSheet
          device={device}
          deviceAtStart={deviceAtStart}
          isRestarting={start.isPending}
          onRestart={startTest}
          onClose={stopTest}
        />
      )}
    </>
  );
};

export default ButtonTest;
