import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Typography } from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { formatTimer } from '@utils/time';

const WaitingTime = ({ alert, ...typographyProps }) => {
  const { t } = useTranslation();
  const elapsedMs = useServerNow(1000) - Date.parse(alert.pressedAt);
  return (
    <Typography style={styles.digits} {...typographyProps}>
      {t('alerts.waiting', { time: formatTimer(elapsedMs / 1000) })}
    </Typography>
  );
};

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});

export default WaitingTime;
