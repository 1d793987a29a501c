import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import NumberedStep from '@components/NumberedStep';
import {
  Button,
  Card,
  FilterChip,
  Notice,
  Screen,
  Typography,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { showErrorToast } from '@store/toastStore';
import { spacing } from '@theme';

import {
  buildGatewayInstructions,
  formatGatewayInstructions,
  GATEWAY_FORMATS,
} from '../gatewayInstructions';
import GatewaySetting from './GatewaySetting';

const StepCard = ({ number, title, children }) => (
  <Card>
    <NumberedStep number={number} variant="subheading">
      {title}
    </NumberedStep>
    {children}
  </Card>
);

/** The screen that leads through entering a new key in a gateway. The server cannot show the secret again. */
const IssuedKey = ({ issuedKey, isUsed, onDone }) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const [selectedFormat, setSelectedFormat] = useState(GATEWAY_FORMATS[0]);
  const instructions = buildGatewayInstructions(issuedKey, selectedFormat);
  const allowLeave = useDiscardGuard(!isUsed, () => ({
    icon: 'key-variant',
    title: t('devices.issuedKey.leave.title'),
    message: t('devices.issuedKey.leave.message'),
    confirmLabel: t('devices.issuedKey.leave.confirm'),
    cancelLabel: t('devices.issuedKey.leave.cancel'),
  }));

  const shareInstructions = () =>
    sharing
      .shareText(formatGatewayInstructions(instructions))
      .catch(showErrorToast);
  const finishSetup = () => {
    allowLeave();
    onDone();
  };

  return (
    <Screen
      title={t('devices.issuedKey.title')}
      eyebrow={issuedKey.key.label}
      aside={
        <StepCard number={1} title={t('devices.issuedKey.steps.format')}>
          <View style={styles.formats}>
            {GATEWAY_FORMATS.map(format => (
              <FilterChip
                key={format}
                label={t(`devices.issuedKey.formats.${format}.name`)}
                isSelected={format === selectedFormat}
                onPress={() => setSelectedFormat(format)}
              />
            ))}
          </View>
          <Typography variant="small" color="textMuted">
            {t('devices.issuedKey.formatHint')}
          </Typography>
        </StepCard>
      }
    >
      <Notice
        icon="key-variant"
        title={t('devices.issuedKey.onceTitle')}
        message={t('devices.issuedKey.once')}
        actionLabel={t('devices.issuedKey.share')}
        onAction={shareInstructions}
      />
      <StepCard number={2} title={t('devices.issuedKey.steps.open')}>
        <Typography>{instructions.openText}</Typography>
      </StepCard>
      <StepCard number={3} title={t('devices.issuedKey.steps.enter')}>
        {instructions.settings.map(setting => (
          <GatewaySetting key={setting.label} {...setting} />
        ))}
        <Typography>{instructions.saveText}</Typography>
      </StepCard>
      <StepCard number={4} title={t('devices.issuedKey.steps.check')}>
        {!isUsed && <Typography>{t('devices.issuedKey.checkHint')}</Typography>}
        <Notice
          icon={isUsed ? 'check-circle' : 'timer-sand'}
          tone={isUsed ? 'success' : 'neutral'}
          title={t(
            isUsed
              ? 'devices.issuedKey.connected'
              : 'devices.issuedKey.waiting',
          )}
        />
      </StepCard>
      <Button
        label={t('common.done')}
        variant={isUsed ? 'primary' : 'tinted'}
        onPress={finishSetup}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default IssuedKey;
