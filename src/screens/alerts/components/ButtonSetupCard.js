import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SignalBadge from '@components/devices/SignalBadge';
import { Button, Card, Typography } from '@components/ui';
import { requestConfirmation } from '@store/dialogStore';
import { spacing } from '@theme';
import { useButtonSetup } from '../useButtonSetup';

const BADGE_SIZE = 64;

const STEPS = {
  unpaired: { icon: 'bluetooth', tone: 'primary', actions: ['learn'] },
  learning: {
    icon: 'gesture-tap',
    tone: 'primary',
    actions: ['cancel'],
    isWaiting: true,
  },
  found: { icon: 'remote', tone: 'primary', actions: ['pair', 'cancel'] },
  notFound: {
    icon: 'bluetooth-off',
    tone: 'warning',
    actions: ['learn', 'cancel'],
  },
  paired: {
    icon: 'bluetooth-connect',
    tone: 'success',
    actions: ['test', 'unpair'],
  },
  testing: {
    icon: 'gesture-tap',
    tone: 'primary',
    actions: ['cancel'],
    isWaiting: true,
  },
  testPassed: { icon: 'check-bold', tone: 'success', actions: ['finish'] },
  testFailed: {
    icon: 'bluetooth-off',
    tone: 'warning',
    actions: ['test', 'cancel'],
  },
};

const ButtonSetupCard = () => {
  const { t } = useTranslation();
  const setup = useButtonSetup();
  const { icon, tone, actions, isWaiting } = STEPS[setup.step];
  const textValues = { label: setup.buttonLabel };

  const confirmUnpairing = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'bluetooth-off',
      title: t('alerts.button.unpairTitle'),
      message: t('alerts.button.unpairWarning', textValues),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setup.unpairButton();
    }
  };

  const buttonProps = {
    learn: { label: t('alerts.button.learn'), onPress: setup.learnButton },
    pair: {
      label: t('alerts.button.pair'),
      isLoading: setup.isPairing,
      onPress: setup.pairButton,
    },
    test: { label: t('alerts.button.test'), onPress: setup.testButton },
    unpair: {
      label: t('alerts.button.unpair'),
      variant: 'dangerTinted',
      onPress: confirmUnpairing,
    },
    cancel: {
      label: t('common.cancel'),
      variant: 'tinted',
      onPress: setup.cancelStep,
    },
    finish: { label: t('common.done'), onPress: setup.cancelStep },
  };

  return (
    <Card>
      <View style={styles.badgeArea}>
        <SignalBadge
          icon={icon}
          tone={tone}
          size={BADGE_SIZE}
          isPulsing={isWaiting}
        />
      </View>
      <View aria-live="polite" style={styles.texts}>
        <Typography role="heading" variant="titleSmall" align="center">
          {t(`alerts.button.steps.${setup.step}.title`, textValues)}
        </Typography>
        <Typography color="textMuted" align="center">
          {t(`alerts.button.steps.${setup.step}.message`, textValues)}
        </Typography>
      </View>
      {actions.map((action, index) => (
        <Button
          key={action}
          hasPreferredFocus={index === 0}
          {...buttonProps[action]}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  badgeArea: { alignItems: 'center' },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
});

export default ButtonSetupCard;
