import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '@components/RoundButton';
import { useControllers } from '@hooks/useControllers';

const HangUpButton = ({ style }) => {
  const { t } = useTranslation();
  const { hangUp } = useControllers().call;
  return (
    <RoundButton
      icon="phone-hangup"
      label={t('calls.controls.hangUp')}
      variant="danger"
      onPress={hangUp}
      style={style}
    />
  );
};

export default memo(HangUpButton);
