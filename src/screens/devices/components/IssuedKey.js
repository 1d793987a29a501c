import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  FilterChip,
  Notice,
  SectionLabel,
  StatusChip,
  Typography,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { showErrorToast } from '@store/toastStore';
import { colors, radii, spacing } from '@theme';

/** The values to enter in a gateway's webhook settings. */
const IssuedKey = ({ issuedKey, isUsed }) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const [selectedPath, setSelectedPath] = useState('things-stack');

  const formatNameByPath = {
    'things-stack': 'The Things Stack',
    chirpstack: 'ChirpStack',
    enocean: 'EnOcean',
    events: t('devices.issuedKey.otherFormat'),
  };
  const settings = [
    [t('devices.issuedKey.url'), `${issuedKey.ingestUrl}/${selectedPath}`],
    [t('devices.issuedKey.headerName'), 'Authorization'],
    [t('devices.issuedKey.headerValue'), `Bearer ${issuedKey.secret}`],
  ];
  const shareSettings = () =>
    sharing
      .shareText(settings.map(setting => setting.join(': ')).join('\n'))
      .catch(showErrorToast);

  return (
    <>
      <Notice
        tone="warning"
        icon="key-variant"
        title={t('devices.issuedKey.onceTitle')}
        message={t('devices.issuedKey.once')}
      />
      <SectionLabel>{t('devices.issuedKey.format')}</SectionLabel>
      <View style={styles.formats}>
        {Object.entries(formatNameByPath).map(([path, name]) => (
          <FilterChip
            key={path}
            label={name}
            isSelected={path === selectedPath}
            onPress={() => setSelectedPath(path)}
          />
        ))}
      </View>
      <Card>
        {settings.map(([label, value]) => (
          <View key={label} style={styles.setting}>
            <Typography variant="label">{label}</Typography>
            <Typography variant="small" selectable style={styles.value}>
              {value}
            </Typography>
          </View>
        ))}
        <Button
          variant="tinted"
          size="small"
          icon="content-copy"
          label={t('devices.issuedKey.share')}
          onPress={shareSettings}
        />
      </Card>
      <StatusChip
        icon={isUsed ? 'check-circle' : 'timer-sand'}
        tone={isUsed ? 'success' : 'neutral'}
        label={t(
          isUsed ? 'devices.issuedKey.connected' : 'devices.issuedKey.waiting',
        )}
        style={styles.status}
      />
    </>
  );
};

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  setting: { gap: spacing.xs },
  value: {
    backgroundColor: colors.background,
    borderRadius: radii.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  status: { alignSelf: 'center' },
});

export default IssuedKey;
